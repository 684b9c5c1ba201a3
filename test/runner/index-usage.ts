import { readFile } from 'node:fs/promises';
import pMap from 'p-map';
import { z } from 'zod';
import { resolveFromRoot } from '../../dev/stack/paths';
import { ScriptError } from '../../dev/stack/script';
import { getOrigin, type Stack } from '../../dev/stack/stack';

const INDEX_FILE = 'baton-backend/firestore.indexes.json';

// These are queried by equality only, which Firestore serves by merging single-field indexes.
const EQUALITY_ONLY_COLLECTIONS = ['search_entries', 'search_filters'];

const fieldModeSchema = z.object({
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldModeSchema.extend({ fieldPath: z.string() })),
});
const fieldOverrideSchema = z.object({
  collectionGroup: z.string(),
  fieldPath: z.string(),
  indexes: z.array(fieldModeSchema.extend({ queryScope: z.string() })),
});
const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(fieldOverrideSchema),
});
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
  const usedIndexes = (
    await pMap(projectIds, (projectId) => fetchUsedIndexes(stack, projectId), { concurrency: 8 })
  ).flat();
  if (usedIndexes.length === 0) throw new ScriptError('The emulator reported no index usage.');

  const missingIndexes = findMissingIndexes(usedIndexes, await readDeclaredIndexes());
  if (missingIndexes.length > 0) {
    throw new ScriptError(`${INDEX_FILE} lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}

export function findMissingIndexes(usedIndexes: Index[], declaredIndexes: Index[]): string[] {
  const declared = new Set(declaredIndexes.map(formatIndex));
  const required = usedIndexes.filter(
    (index) => !EQUALITY_ONLY_COLLECTIONS.includes(index.collectionGroup),
  );
  return [...new Set(required.map(formatIndex))].filter((index) => !declared.has(index));
}

/** Returns the composite indexes and the single-field indexes of the field overrides. */
async function readDeclaredIndexes(): Promise<Index[]> {
  const content = await readFile(resolveFromRoot(INDEX_FILE), 'utf8');
  const { indexes, fieldOverrides } = indexFileSchema.parse(JSON.parse(content));
  const singleFieldIndexes = fieldOverrides.flatMap((override) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{ fieldPath: override.fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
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
