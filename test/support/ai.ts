import { randomBytes } from 'node:crypto';
import { getOrigin } from '../../dev/stack/stack';
import { stack } from './stack';

interface PausedAiQuestion {
  /** A visitor message. The AI streams half of its answer, then waits for `release`. */
  body: string;
  release: () => Promise<void>;
}

export function createPausedAiQuestion(): PausedAiQuestion {
  const pauseId = `PAUSE-${randomBytes(4).toString('hex')}`;
  return {
    body: `Where is my order ${pauseId}?`,
    release: async () => {
      await fetch(`${getOrigin(stack, 'ai')}/pauses/${pauseId}`, { method: 'DELETE' });
    },
  };
}
