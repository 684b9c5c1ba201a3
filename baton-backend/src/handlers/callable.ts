import { ERROR_CATALOGUE, RefusalError } from '@baton/core/errors';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { ZodType } from 'zod';
import type { BackendContext } from '../context';

type CommandHandler = (
  context: BackendContext,
  request: CallableRequest<unknown>,
) => Promise<object | void>;

/** Adds `server_time` to the result and maps refusals to `HttpsError`. */
export async function handleCall(
  context: BackendContext,
  request: CallableRequest<unknown>,
  handleCommand: CommandHandler,
): Promise<object> {
  try {
    const result = await handleCommand(context, request);
    return { ...result, server_time: context.getTime() };
  } catch (error: unknown) {
    if (!(error instanceof RefusalError)) throw error;
    throw new HttpsError(ERROR_CATALOGUE[error.details.code].status, error.message, error.details);
  }
}

/** Returns the caller's uid, or refuses with `UNAUTHENTICATED`. */
export function requireUid(auth: { uid: string } | undefined): string {
  if (!auth) throw new RefusalError({ code: 'UNAUTHENTICATED' });
  return auth.uid;
}

/** Parses `data`, or refuses with `INVALID_INPUT` for its first invalid field. */
export function parseCommand<Command>(schema: ZodType<Command>, data: unknown): Command {
  const result = schema.safeParse(data, {
    error: (issue) => `The field “${issue.path?.join('.') || 'command'}” is missing or not valid.`,
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RefusalError({ code: 'INVALID_INPUT', field: issue?.path.join('.') }, issue?.message);
}
