import { z } from 'zod';

function createSettingSchema(
  pattern: RegExp,
  description: string,
  defaultValue = '',
): z.ZodType<string> {
  return z
    .string()
    .trim()
    .default('')
    .refine((value) => value === '' || pattern.test(value), `must be ${description}`)
    .transform((value) => value || defaultValue);
}

const settingsSchema = z.object({
  FIREBASE_API_KEY: createSettingSchema(/^[\w-]+$/, 'a Firebase web API key'),
  FIREBASE_PROJECT_ID: createSettingSchema(/^[a-z][a-z0-9-]+$/, 'a Firebase project id'),
  FUNCTIONS_REGION: createSettingSchema(/^[a-z]+-[a-z]+\d+$/, 'a region name', 'us-central1'),
});

/** Returns a missing setting as an empty string. Throws an error that names every malformed one. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`${problems.join('; ')}. See baton-widget/.env.example.`);
}
