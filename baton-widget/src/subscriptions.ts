import type { State } from './store/state';
import type { Store } from './store/store';
import type { Unsubscribe } from './types';

/**
 * Runs `effect` with the selected value, and again after each change of that value. The cleanup
 * that `effect` returns runs before the next call. Effects run in a microtask, so they may update
 * the store without re-entering each other.
 */
export function watchState<Value>(
  store: Store,
  selectValue: (state: State) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let lastRun: { value: Value; cleanup: Unsubscribe | void } | undefined;
  let isStopped = false;

  function runEffectIfChanged(): void {
    const value = selectValue(store.getState());
    if (isStopped || (lastRun && lastRun.value === value)) return;
    lastRun?.cleanup?.();
    lastRun = { value, cleanup: effect(value) };
  }

  const unsubscribe = store.subscribe(() => queueMicrotask(runEffectIfChanged));
  queueMicrotask(runEffectIfChanged);
  return () => {
    isStopped = true;
    unsubscribe();
    lastRun?.cleanup?.();
  };
}

export function combineCleanups(...cleanups: Unsubscribe[]): Unsubscribe {
  return () => cleanups.forEach((cleanup) => cleanup());
}

export function listenToEvent(
  target: EventTarget,
  type: string,
  listener: () => void,
): Unsubscribe {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}
