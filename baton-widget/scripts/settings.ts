import { z } from 'zod';

function createSettingSchema(pattern: RegExp, description: string): z.ZodString {
  const message = `must be ${description}`;
  return z.string(message).trim().regex(pattern, message);
}

const settingsSchema = z.object({
  FIREBASE_API_KEY: createSettingSchema(/^[\w-]+$/, 'a Firebase web API key'),
  FIREBASE_PROJECT_ID: createSettingSchema(/^[a-z][a-z0-9-]+$/, 'a Firebase project id'),
  FUNCTIONS_REGION: createSettingSchema(
    /^[a-z]+-[a-z]+\d+$/,
    'a region such as us-central1',
  ).default('us-central1'),
});

/** Throws an error that names every missing or malformed setting. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`${problems.join('; ')}. See baton-widget/.env.example.`);
}
