/** A request settled after a sign-out or workspace switch, so its result must be discarded. */
export class SessionEndedError extends Error {
  override readonly name = 'SessionEndedError';

  constructor() {
    super('The session ended before the operation completed.');
  }
}
