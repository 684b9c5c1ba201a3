import pMap from 'p-map';
import type { BackendContext } from '../context';
import { returnSilentConversations } from './auto-return.service';
import { completeOverdueDeletions } from './deletion.service';
import { runDueJobs } from './job.service';

const SWEEP_STEPS = [returnSilentConversations, runDueJobs, completeOverdueDeletions];

/** Runs all scheduled work. A failing step does not stop the others. */
export async function runSweep(context: BackendContext): Promise<void> {
  await pMap(SWEEP_STEPS, (runStep) => runStep(context), { stopOnError: false });
}
