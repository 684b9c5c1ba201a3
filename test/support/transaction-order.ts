import type { Firestore } from 'firebase-admin/firestore';
import { vi } from 'vitest';

/** Runs `competingCommand` between the reads and the commit of the next lock-free write. */
export function runBeforeNextCommit(db: Firestore, competingCommand: () => Promise<unknown>): void {
  const batch = db.batch();
  vi.spyOn(db, 'batch').mockReturnValueOnce(batch);
  vi.spyOn(batch, 'commit').mockImplementationOnce(() =>
    competingCommand().then(() => batch.commit()),
  );
}

/** Runs `competingCommand` between the next command's first reads and its transaction. */
export function runBeforeNextTransaction(
  db: Firestore,
  competingCommand: () => Promise<unknown>,
): void {
  const spy = vi.spyOn(db, 'runTransaction').mockImplementation(async (work) => {
    spy.mockRestore();
    await competingCommand();
    return db.runTransaction(work);
  });
}

/** Makes the next two transactions both finish their reads before either commits. */
export function overlapNextTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  const resumeCallbacks: (() => void)[] = [];

  function waitForBothReads(): Promise<void> {
    return new Promise((resolve) => {
      resumeCallbacks.push(resolve);
      if (resumeCallbacks.length < 2) return;
      spy.mockRestore();
      for (const resume of resumeCallbacks) resume();
    });
  }

  const spy = vi.spyOn(db, 'runTransaction').mockImplementation((work) =>
    runTransaction(async (transaction) => {
      const result = await work(transaction);
      await waitForBothReads();
      return result;
    }),
  );
}
