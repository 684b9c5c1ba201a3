import { isSecureUrl } from '@baton/core/transport-security';
import { z } from 'zod';

const DEFAULT_FUNCTIONS_REGION = 'us-central1';

const requiredValueSchema = z.string('is not set').trim().min(1, 'is not set');
const secureUrlSchema = requiredValueSchema.pipe(
  z
    .url({ error: 'is not a URL', abort: true })
    .refine((url) => isSecureUrl(new URL(url)), 'must use https unless its host is loopback'),
);

interface AppSettings {
  firebaseOptions: { apiKey: string; projectId: string };
  functionsRegion: string;
  googleClientId: string;
  widgetScriptUrl: string;
}

/** Throws one error that names every missing or invalid variable that `platform` requires. */
export function parseAppSettings(
  variables: Record<string, string | undefined>,
  platform: string,
): AppSettings {
  const errorMessages: string[] = [];

  function readVariable(name: string, schema: z.ZodType<string> = requiredValueSchema): string {
    const result = schema.safeParse(variables[name]);
    if (result.success) return result.data;
    errorMessages.push(...result.error.issues.map((issue) => `${name} ${issue.message}`));
    return '';
  }

  const settings = {
    firebaseOptions: {
      apiKey: readVariable('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: readVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    },
    functionsRegion: variables.EXPO_PUBLIC_FUNCTIONS_REGION?.trim() || DEFAULT_FUNCTIONS_REGION,
    googleClientId: readVariable(`EXPO_PUBLIC_GOOGLE_${platform.toUpperCase()}_CLIENT_ID`),
    widgetScriptUrl: readVariable('EXPO_PUBLIC_WIDGET_SCRIPT_URL', secureUrlSchema),
  };
  if (errorMessages.length > 0) {
    throw new Error(`Invalid settings: ${errorMessages.join('; ')}. See .env.example.`);
  }
  return settings;
}
