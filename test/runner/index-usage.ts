import { readFile } from 'node:fs/promises';
import pMap from 'p-map';
import { z } from 'zod';
import { resolveFromRoot } from '../../dev/stack/paths';
import { ScriptError } from '../../dev/stack/script';
import { getOrigin, type Stack } from '../../dev/stack/stack';

const INDEX_FILE = 'baton-backend/firestore.indexes.json';

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(
    z.object({
      fieldPath: z.string(),
      order: z.string().optional(),
      arrayConfig: z.string().optional(),
    }),
  ),
});
const indexFileSchema = z.object({ indexes: z.array(indexSchema) });
const usageSchema = z.object({
  reports: z
    .array(
      z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }),
    )
    .default([]),
});
export type Index = z.infer<typeof indexSchema>;

/** The emulator enforces no composite index, but reports those that queries would have needed. */
export async function assertIndexesDeclared(stack: Stack, projectIds: string[]): Promise<void> {
  const { indexes } = indexFileSchema.parse(
    JSON.parse(await readFile(resolveFromRoot(INDEX_FILE), 'utf8')),
  );
  const usedIndexes = (
    await pMap(projectIds, (projectId) => fetchUsedIndexes(stack, projectId), { concurrency: 8 })
  ).flat();
  if (usedIndexes.length === 0) throw new ScriptError('The emulator reported no index usage.');

  const missingIndexes = findMissingIndexes(usedIndexes, indexes);
  if (missingIndexes.length > 0) {
    throw new ScriptError(`${INDEX_FILE} lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}

export function findMissingIndexes(usedIndexes: Index[], declaredIndexes: Index[]): string[] {
  const declared = new Set(declaredIndexes.map(formatIndex));
  return [...new Set(usedIndexes.map(formatIndex))].filter((index) => !declared.has(index));
}

async function fetchUsedIndexes(stack: Stack, projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${getOrigin(stack, 'firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`indexUsage for ${projectId} returned HTTP ${response.status}.`);
  const { reports } = usageSchema.parse(await response.json());
  // `name` ends in `collectionGroups/{id}/indexes/_`.
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.split('/').at(-3) ?? '',
  }));
}

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  // Every index ends in an implicit `__name__` field.
  const explicitFields = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${explicitFields.join(', ')}`;
}
