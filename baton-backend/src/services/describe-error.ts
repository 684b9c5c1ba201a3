/** Log fields for `error`. Its message is omitted, since it may quote an address or a prompt. */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { errorType: typeof error };
  return {
    errorType: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).*/gm)?.slice(0, 3),
  };
}
