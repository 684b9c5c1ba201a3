import { parseArgs } from 'node:util';
import { emailSchema } from '@baton/core/models/fields';
import { workspaceSettingsSchema } from '@baton/core/models/workspace';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createWorkspace } from '../src/services/workspace.service';

const USAGE = `Usage: npm run workspace:create -- --name NAME --admin EMAIL [--project ID]

--project defaults to GOOGLE_CLOUD_PROJECT. The script uses Application Default Credentials.`;

const optionsSchema = z.object({
  name: workspaceSettingsSchema.shape.name,
  admin: emailSchema,
  project: z.string().min(1),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, admin: { type: 'string' }, project: { type: 'string' } },
  });
  const project = process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT;
  const result = optionsSchema.safeParse({ project, ...values }, { error: () => 'Required.' });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `--${path.join('.')}: ${message}`,
  );
  throw new Error(`${problems.join('\n')}\n\n${USAGE}`);
}

async function main(): Promise<void> {
  const { name, admin, project } = parseOptions();
  // An operator's computer has no metadata server, and probing for one delays a credentials error.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  const app = initializeApp({ projectId: project });
  const context = { db: getFirestore(app), auth: getAuth(app), getTime: Date.now };

  const workspace = await createWorkspace(context, { name, adminEmail: admin });
  console.log(`Created “${workspace.name}” in project ${project} and invited ${admin}.`);
  console.log(`Workspace id: ${workspace.id}`);
  console.log(`Widget key:   ${workspace.widget_key}`);
}

try {
  await main();
} catch (error: unknown) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
