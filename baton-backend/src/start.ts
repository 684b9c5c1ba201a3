import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { BackendContext } from './context';
import { handleCall } from './handlers/callable';
import { handleReleaseDevice } from './handlers/device.handler';
import { handleTeamCommand } from './handlers/team.handler';
import { handleVisitorCommand } from './handlers/visitor.handler';
import { createWidgetHandler } from './handlers/widget.handler';
import { JOBS_PATH } from './repositories/job.repository';
import { runSweep } from './services/sweep.service';

export interface BackendDependencies {
  /** Called once, at the first invocation, because function discovery has no environment. */
  createContext: () => BackendContext;
  /** Runs a newly created job. */
  runJob: (context: BackendContext, jobId: string) => Promise<void>;
  /** The directory of the widget's built files. */
  widgetDirectory: string;
  /** Instances of `team` and of `visitor` that are kept running. */
  minInstances?: CallableOptions['minInstances'];
  secrets?: CallableOptions['secrets'];
}

type CloudFunctions = Record<
  'team' | 'visitor' | 'releaseDevice' | 'widget' | 'job' | 'sweep',
  unknown
>;

export function startBackend({
  createContext,
  runJob,
  widgetDirectory,
  minInstances = 0,
  secrets = [],
}: BackendDependencies): CloudFunctions {
  let context: BackendContext | undefined;
  const getContext = (): BackendContext => (context ??= createContext());
  const callableOptions = { secrets, minInstances, memory: '512MiB' } as const;
  const workerOptions = { secrets, memory: '1GiB', timeoutSeconds: 540 } as const;

  return {
    team: onCall(callableOptions, (request) =>
      handleCall(getContext(), request, handleTeamCommand),
    ),
    visitor: onCall(callableOptions, (request) =>
      handleCall(getContext(), request, handleVisitorCommand),
    ),
    releaseDevice: onCall({ ...callableOptions, minInstances: 0 }, (request) =>
      handleCall(getContext(), request, handleReleaseDevice),
    ),
    widget: onRequest(createWidgetHandler(widgetDirectory)),
    job: onDocumentCreated(
      { ...workerOptions, document: `${JOBS_PATH}/{jobId}` as const },
      (event) => runJob(getContext(), event.params.jobId),
    ),
    sweep: onSchedule({ ...workerOptions, schedule: 'every 1 minutes' }, () =>
      runSweep(getContext()),
    ),
  };
}
