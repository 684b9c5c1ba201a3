import { randomUUID } from 'node:crypto';
import type { BackendContext } from '@baton/backend/context';
import { getJobCollection, type Job, type Task } from '@baton/backend/repositories/job.repository';
import { runJob } from '@baton/backend/services/job.service';
import type { VisitorCaller } from '@baton/backend/services/visitor-profile.service';
import type { Member } from '@baton/core/models/member';
import type { WorkspaceSettings } from '@baton/core/models/workspace';
import {
  createInProcessTeamRunner,
  createInProcessVisitorRunner,
} from '../../dev/client/in-process-commands';
import { StoreReader } from '../../dev/client/store-reader';
import { createDevContext } from '../../dev/functions/context';
import { createLogin, writeMember, writeWorkspace } from '../../dev/seed/records';
import { connectAdminApp } from '../../dev/stack/admin-app';
import { createUniqueEmail } from './accounts';
import { createProjectId } from './project-ids';
import { stack } from './stack';
import {
  addDefaultMembers,
  startConversation,
  type DefaultMembers,
  type TestMember,
  type TestVisitor,
} from './workspace';

export type InProcessMember = Pick<TestMember, 'id' | 'uid' | 'name' | 'email' | 'run'>;
export type InProcessVisitor = Omit<TestVisitor, 'user'>;

type MemberOptions = { name: string } & Partial<Pick<Member, 'role' | 'availability'>>;
type VisitorOptions = { name?: string; email?: string } & Partial<VisitorCaller>;

export interface InProcessWorkspace extends DefaultMembers<InProcessMember> {
  id: string;
  widgetKey: string;
  addMember: (options: MemberOptions) => Promise<InProcessMember>;
  createVisitor: (options?: VisitorOptions) => InProcessVisitor;
  /** Sends a new visitor's first message. */
  createConversation: (
    options?: VisitorOptions & { body?: string },
  ) => Promise<{ id: string; visitor: InProcessVisitor }>;
}

export interface InProcessBackend {
  context: BackendContext;
  store: StoreReader;
  /** The clock moves only through this function. */
  advanceTime: (durationMs: number) => void;
  createWorkspace: (settings?: Partial<WorkspaceSettings>) => Promise<InProcessWorkspace>;
  listJobs: (type?: Task['type']) => Promise<(Job & { id: string })[]>;
  /** Runs the jobs that exist now, as their triggers would. */
  runJobs: (type?: Task['type']) => Promise<void>;
}

/** Runs the backend in the test's process, in an empty project where no trigger or sweep runs. */
export function createInProcessBackend(overrides: Partial<BackendContext> = {}): InProcessBackend {
  let currentTime = Date.now();
  const context: BackendContext = {
    ...createDevContext(stack, connectAdminApp(stack, createProjectId())),
    getTime: () => currentTime,
    ...overrides,
  };

  async function listJobs(type?: Task['type']): Promise<(Job & { id: string })[]> {
    const { docs } = await getJobCollection(context.db).get();
    const jobs = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    return jobs.filter((job) => !type || job.task.type === type);
  }

  return {
    context,
    store: new StoreReader(context.db),
    advanceTime: (durationMs) => {
      currentTime += durationMs;
    },
    createWorkspace: (settings) => createWorkspace(context, settings),
    listJobs,
    runJobs: async (type) => {
      for (const job of await listJobs(type)) await runJob(context, job.id);
    },
  };
}

async function createWorkspace(
  context: BackendContext,
  settings: Partial<WorkspaceSettings> = {},
): Promise<InProcessWorkspace> {
  const { id, widget_key } = await writeWorkspace(context.db, {
    name: 'Fern & Field',
    ...settings,
  });
  return {
    id,
    widgetKey: widget_key,
    ...(await addDefaultMembers((options) => addMember(context, id, options))),
    addMember: (options) => addMember(context, id, options),
    createVisitor: (options) => createVisitor(context, widget_key, options),
    createConversation: ({ body, ...options } = {}) =>
      startConversation(createVisitor(context, widget_key, options), body),
  };
}

async function addMember(
  context: BackendContext,
  workspaceId: string,
  { name, ...fields }: MemberOptions,
): Promise<InProcessMember> {
  const email = createUniqueEmail();
  const uid = await createLogin(context.auth, { email });
  const { id } = await writeMember(context.db, {
    workspace_id: workspaceId,
    user_id: uid,
    email,
    display_name: name,
    ...fields,
  });
  return {
    id,
    uid,
    name,
    email,
    run: createInProcessTeamRunner(context, { uid }, workspaceId),
  };
}

function createVisitor(
  context: BackendContext,
  widgetKey: string,
  { name, email, ...callerFields }: VisitorOptions = {},
): InProcessVisitor {
  const caller = { uid: randomUUID(), ipAddress: null, userAgent: null, ...callerFields };
  const run = createInProcessVisitorRunner(context, caller, widgetKey);
  return { uid: caller.uid, run, send: (body) => run('sendMessage', { body, name, email }) };
}
