import { RefusalError, type ErrorCode } from '@baton/core/errors';

export type Outcome = ErrorCode | 'OK';

/** Resolves with the command's refusal code, or `OK`. Any other error rejects. */
export async function getOutcome(command: Promise<unknown>): Promise<Outcome> {
  try {
    await command;
    return 'OK';
  } catch (error) {
    if (error instanceof RefusalError) return error.details.code;
    throw error;
  }
}

/** The outcomes in alphabetical order, for a race that either command may win. */
export async function getSortedOutcomes(...commands: Promise<unknown>[]): Promise<Outcome[]> {
  return (await Promise.all(commands.map(getOutcome))).sort();
}
