import { setTimeout as sleep } from 'node:timers/promises';
import type { AiClient } from '@baton/backend/clients/ai.client';
import { HANDOFF_MARKER } from '@baton/backend/prompts/output';
import type { SeededRandom } from './random';

/** Every note's body contains this text. */
export const NOTE_MARKER = 'INTERNAL';

const MAX_LATENCY_MS = 300;
const MAX_STALL_MS = 4000;

/** The JSON body of each AI reply. It tells the checker how the reply was generated. */
export interface AiReplyTrace {
  startTime: number;
  lastVisitorBody: string | undefined;
  hasSeenNote: boolean;
}

/** An AI that stalls, fails and hands off. It ignores aborts, so only the epoch check stops it. */
export function createFaultyAi(random: SeededRandom, getTime: () => number): AiClient {
  return {
    async createCompletion(prompt) {
      const trace: AiReplyTrace = {
        startTime: getTime(),
        lastVisitorBody: prompt.at(-1)?.content.split('\n').at(-1),
        hasSeenNote: prompt.some(({ content }) => content.includes(NOTE_MARKER)),
      };
      await sleep(
        random.drawFraction() * (random.drawBoolean(0.3) ? MAX_STALL_MS : MAX_LATENCY_MS),
      );
      if (random.drawBoolean(0.08)) throw new Error('Injected AI failure.');
      return JSON.stringify(trace) + (random.drawBoolean(0.05) ? HANDOFF_MARKER : '');
    },
  };
}
