import { randomUUID } from 'node:crypto';
import type { BackendContext } from '@baton/backend/context';
import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { failAiTurn } from '@baton/backend/services/ai-turn.service';
import { runJob } from '@baton/backend/services/job.service';
import type { UploadedPage } from '@baton/core/commands/visitor';
import { createInProcessVisitorRunner } from '../client/in-process-commands';
import { SHOP_PAGES } from '../shop/pages';
import { createMemberRunner, getMember, getTagId, type SeedTeam } from './teams';
import type { MemberStep, SeedConversation, SeedVisitor } from './types';
import { USER_AGENTS } from './user-agents';

const STEP_INTERVAL_MS = 40_000;
const PAGE_INTERVAL_MS = 75_000;

interface VisitorSession {
  context: BackendContext;
  team: SeedTeam;
  shopOrigin: string;
  visitor: SeedVisitor;
  ipAddress: string;
}

/** Creates the conversations of one visitor through the backend's commands and jobs. */
export async function createConversations(session: VisitorSession): Promise<void> {
  const uid = randomUUID();
  for (const conversation of session.visitor.conversations) {
    await createConversation(session, uid, conversation);
  }
}

async function createConversation(
  session: VisitorSession,
  uid: string,
  { minutesAgo, paths, steps }: SeedConversation,
): Promise<void> {
  const { team, visitor, ipAddress } = session;
  let currentTime = Date.now() - minutesAgo * 60_000 - steps.length * STEP_INTERVAL_MS;
  const context = { ...session.context, getTime: () => currentTime };
  const caller = { uid, ipAddress, userAgent: USER_AGENTS[visitor.device] };
  const runVisitorCommand = createInProcessVisitorRunner(
    context,
    caller,
    team.workspace.widget_key,
  );
  const firstMessageFields = {
    name: visitor.name,
    email: visitor.email,
    pages: createPages(session, paths, currentTime),
    start_new: true,
  };

  let conversationId = '';
  for (const [index, step] of steps.entries()) {
    currentTime += STEP_INTERVAL_MS;
    if ('visitor' in step) {
      const fields = { body: step.visitor, ...(index === 0 && firstMessageFields) };
      conversationId = (await runVisitorCommand('sendMessage', fields)).conversation_id;
    } else if ('by' in step) {
      await runMemberStep(context, team, conversationId, step);
    } else if ('ai' in step) {
      await runAiJobs(context, conversationId, step.ai);
    } else if (step.event === 'aiFailure') {
      await runAiJobs(context, conversationId, null);
    } else {
      await runVisitorCommand('askForHuman', {});
    }
  }
}

function createPages(
  { shopOrigin, visitor }: VisitorSession,
  paths: string[],
  endTime: number,
): UploadedPage[] {
  return paths.map((path, index) => ({
    url: shopOrigin + path,
    title: SHOP_PAGES.find((page) => page.path === path)?.title,
    referrer: index === 0 ? visitor.referrer : null,
    viewed_at: endTime - (paths.length - index) * PAGE_INTERVAL_MS,
  }));
}

function runMemberStep(
  context: BackendContext,
  team: SeedTeam,
  conversation_id: string,
  step: MemberStep,
): Promise<unknown> {
  const runCommand = createMemberRunner(context, team, step.by);
  if ('reply' in step) {
    return runCommand('sendMessage', {
      conversation_id,
      kind: 'reply',
      body: step.reply,
      take_over: true,
    });
  }
  if ('note' in step) {
    return runCommand('sendMessage', { conversation_id, kind: 'note', body: step.note });
  }
  if ('assign' in step) {
    return runCommand('assign', { conversation_id, assignee_id: getMember(team, step.assign).id });
  }
  if ('tag' in step) {
    return runCommand('addTag', { conversation_id, tag_id: getTagId(team, step.tag) });
  }
  return step.action === 'resolve'
    ? runCommand('setStatus', { conversation_id, status: 'resolved' })
    : runCommand('returnToAi', { conversation_id });
}

/** Completes the pending AI turn with `output`, or fails it if `output` is null. Calls no server. */
async function runAiJobs(
  context: BackendContext,
  conversationId: string,
  output: string | null,
): Promise<void> {
  const { docs } = await getJobCollection(context.db)
    .where('task.conversation_id', '==', conversationId)
    .get();
  for (const snapshot of docs) {
    const { task } = snapshot.data();
    if (output !== null) {
      await runJob(
        { ...context, ai: { createCompletion: () => Promise.resolve(output) } },
        snapshot.id,
      );
    } else if (task.type === 'ai_turn') {
      await failAiTurn(context, task);
    }
  }
}
