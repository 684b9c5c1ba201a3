import { isSecureUrl } from '@baton/core/transport-security';
import { z } from 'zod';
import type { AiSettings } from './clients/ai.client';
import type { MailSettings } from './clients/mail.client';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './context';

const SMTP_SUBMISSION_PORT = 587;

interface Settings {
  /** Null when `AI_BASE_URL` is unset. */
  ai: AiSettings | null;
  mail: MailSettings;
  rateLimits: RateLimits;
}

const requiredTextSchema = z.string('is required');
const positiveIntegerSchema = z
  .string()
  .regex(/^[1-9]\d*$/, 'must be a positive integer')
  .transform(Number);

const variablesSchema = z
  .object({
    SMTP_HOST: requiredTextSchema,
    SMTP_PORT: positiveIntegerSchema.default(SMTP_SUBMISSION_PORT),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().default(''),
    MAIL_FROM: requiredTextSchema.includes('@', 'must contain an email address'),
    AI_BASE_URL: z
      .string()
      .refine((url) => URL.canParse(url) && isSecureUrl(new URL(url)), 'must be an https URL')
      .optional(),
    AI_MODEL: z.string().default(''),
    AI_API_KEY: z.string().optional(),
    VISITOR_MESSAGES_PER_MINUTE: positiveIntegerSchema.default(
      DEFAULT_RATE_LIMITS.visitorMessagesPerMinute,
    ),
    CONVERSATIONS_PER_IP_PER_HOUR: positiveIntegerSchema.default(
      DEFAULT_RATE_LIMITS.conversationsPerIpPerHour,
    ),
    AI_ANSWERS_PER_DAY: positiveIntegerSchema.default(DEFAULT_RATE_LIMITS.aiAnswersPerDay),
  })
  .refine(({ SMTP_USER, SMTP_PASSWORD }) => !SMTP_USER || SMTP_PASSWORD, {
    path: ['SMTP_PASSWORD'],
    error: 'is required when SMTP_USER is set',
  })
  .refine(({ AI_BASE_URL, AI_MODEL }) => !AI_BASE_URL || AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'is required when AI_BASE_URL is set',
  });

/** Throws an error that names each missing or invalid variable. A blank value counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = parseVariables(environment);
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY, SMTP_USER, SMTP_PASSWORD } = variables;
  return {
    ai: AI_BASE_URL ? { baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY } : null,
    mail: {
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      from: variables.MAIL_FROM,
      credentials: SMTP_USER ? { user: SMTP_USER, pass: SMTP_PASSWORD } : undefined,
    },
    rateLimits: {
      visitorMessagesPerMinute: variables.VISITOR_MESSAGES_PER_MINUTE,
      conversationsPerIpPerHour: variables.CONVERSATIONS_PER_IP_PER_HOUR,
      aiAnswersPerDay: variables.AI_ANSWERS_PER_DAY,
    },
  };
}

function parseVariables(environment: NodeJS.ProcessEnv): z.infer<typeof variablesSchema> {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = variablesSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid backend settings: ${problems.join('; ')}.`);
}
