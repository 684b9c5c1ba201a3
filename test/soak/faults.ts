import { setTimeout as sleep } from 'node:timers/promises';
import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { RefusalError } from '@baton/core/errors';
import type { Firestore } from 'firebase-admin/firestore';
import type { SeededRandom } from './random';
import type { WorkerPool } from './worker-pool';

const FAULT_PROBABILITY = 0.07;
const MAX_FAILURES = 20;
const RETRY_DELAY_MS = 100;

/** Sends commands and triggers over an unreliable network, and counts what happened. */
export class FaultInjector {
  readonly counts = {
    commands: 0,
    refusals: 0,
    droppedResponses: 0,
    repeatedCommands: 0,
    failedRequests: 0,
    abandonedCommands: 0,
    lostJobs: 0,
    repeatedJobs: 0,
  };
  private readonly random: SeededRandom;

  constructor(random: SeededRandom) {
    this.random = random;
  }

  /** Returns the response, or null for a refusal. Throws after `maxFailures` failed requests. */
  async sendCommand<Response>(
    sendRequest: () => Promise<Response>,
    maxFailures = MAX_FAILURES,
  ): Promise<Response | null> {
    this.counts.commands += 1;
    let failureCount = 0;
    for (;;) {
      const duplicate = this.injectFault('repeatedCommands') ? sendRequest() : null;
      const [result] = await Promise.allSettled([sendRequest(), duplicate]);
      if (this.injectFault('droppedResponses')) continue;
      if (result.status === 'fulfilled') return result.value;
      if (result.reason instanceof RefusalError) {
        this.counts.refusals += 1;
        return null;
      }
      this.counts.failedRequests += 1;
      failureCount += 1;
      if (failureCount >= maxFailures) throw result.reason;
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Delivers each new job zero, one or two times. Returns a function that stops delivery. */
  deliverJobs(db: Firestore, pool: WorkerPool): () => void {
    return getJobCollection(db).onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type !== 'added' || this.injectFault('lostJobs')) continue;
        void pool.invokeTrigger(`/jobs/${doc.id}`);
        if (this.injectFault('repeatedJobs')) void pool.invokeTrigger(`/jobs/${doc.id}`);
      }
    });
  }

  private injectFault(name: keyof FaultInjector['counts']): boolean {
    const isInjected = this.random.drawBoolean(FAULT_PROBABILITY);
    if (isInjected) this.counts[name] += 1;
    return isInjected;
  }
}
