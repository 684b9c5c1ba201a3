import type { Unsubscribe } from '../types/subscription';

/** Returns one function that calls each of `unsubscribes` in order. */
export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
