import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ConversationCommandName } from '@baton/core/commands/team';
import type { Conversation } from '@baton/core/models/conversation';
import type { Workspace } from '@baton/core/models/workspace';
import type { User } from 'firebase/auth';
import { createTeamCommandRunner, createVisitorCommandRunner } from '../../dev/client/commands';
import type { AcknowledgedMessage } from './checker';
import { listContendedConversationIds, type PendingRound } from './contention';
import type { FaultInjector } from './faults';
import { NOTE_MARKER } from './faulty-ai';
import { SeededRandom } from './random';
import type { WorkerPool } from './worker-pool';

const IDLE_DELAY_MS = 100;
const COMMANDS_PER_OPERATOR_ROUND = 4;
/** Restores AI mode while an answer from the previous epoch may still be in progress. */
const INTERRUPTION_ROUND: DrawnCommand[] = [
  ['takeOver', {}],
  ['returnToAi', {}],
];
const INTERRUPTION_PROBABILITY = 0.4;

export interface SoakEnvironment {
  seed: string;
  pool: WorkerPool;
  faults: FaultInjector;
  workspace: Workspace;
  memberIds: string[];
  tagIds: string[];
  /** In order of acknowledgement. */
  acknowledgedMessages: AcknowledgedMessage[];
  pendingRounds: Set<PendingRound>;
}

/** Sends a few commands, one after another. */
export type RoundRunner = () => Promise<void>;

export function createVisitorClient(
  { seed, pool, faults, workspace, acknowledgedMessages }: SoakEnvironment,
  user: User,
  sender: string,
): RoundRunner {
  const random = new SeededRandom(`${seed}:${sender}`);
  const createRunner = () =>
    createVisitorCommandRunner({ stack: pool.selectStack(), user }, workspace.widget_key);
  let commandCount = 0;

  return async () => {
    do {
      const client_id = `${sender}-${++commandCount}`;
      const fields = {
        client_id,
        body: `Question ${client_id}`,
        start_new: random.drawBoolean(0.2),
      };
      if (random.drawBoolean(0.04)) {
        await faults.sendCommand(() => createRunner()('askForHuman', { client_id }));
        continue;
      }
      const response = await faults.sendCommand(() => createRunner()('sendMessage', fields));
      if (response)
        acknowledgedMessages.push({
          sender,
          id: client_id,
          body: fields.body,
          conversationId: response.conversation_id,
        });
    } while (random.drawBoolean(0.3));
  };
}

export function createOperatorClient(
  environment: SoakEnvironment,
  user: User,
  operatorName: string,
): RoundRunner {
  const { seed, pool, faults, workspace, acknowledgedMessages, pendingRounds } = environment;
  const random = new SeededRandom(`${seed}:${operatorName}`);
  let roundCount = 0;

  return async () => {
    // One operator's rounds can overlap, so messages are ordered only within a round.
    const sender = `${operatorName}-${++roundCount}`;
    const conversationIds = listContendedConversationIds(environment, Date.now());
    if (conversationIds.length === 0) return sleep(IDLE_DELAY_MS);
    const conversationId = random.drawItem(conversationIds);
    const round = { conversationId, startTime: Date.now() };
    pendingRounds.add(round);
    let lastSeenConversation: Conversation | undefined;
    for (const [index, [command, fields]] of drawRound(environment, random).entries()) {
      const client_id = `${sender}-${index}`;
      const request = {
        ...fields,
        client_id,
        conversation_id: conversationId,
        epoch: lastSeenConversation?.epoch,
        seen_seq: lastSeenConversation?.seq,
      };
      const response = await faults.sendCommand(() =>
        createTeamCommandRunner({ stack: pool.selectStack(), user }, workspace.id)(
          command,
          request,
        ),
      );
      lastSeenConversation = response?.conversation;
      if (response && fields.body)
        acknowledgedMessages.push({ sender, id: client_id, body: fields.body, conversationId });
    }
    pendingRounds.delete(round);
  };
}

type DrawnCommand = [ConversationCommandName, { body?: string; [field: string]: unknown }];

function drawRound(environment: SoakEnvironment, random: SeededRandom): DrawnCommand[] {
  if (random.drawBoolean(INTERRUPTION_PROBABILITY)) return INTERRUPTION_ROUND;
  return Array.from({ length: COMMANDS_PER_OPERATOR_ROUND }, () =>
    drawCommand(environment, random),
  );
}

function drawCommand({ memberIds, tagIds }: SoakEnvironment, random: SeededRandom): DrawnCommand {
  // The checker identifies a message by its body.
  const uniqueSuffix = randomUUID();
  const reply = { kind: 'reply', body: `Reply ${uniqueSuffix}` };
  // Repeated entries weight the draw.
  return random.drawItem<DrawnCommand>([
    ['sendMessage', reply],
    ['sendMessage', reply],
    ['sendMessage', { ...reply, take_over: true }],
    [
      'sendMessage',
      {
        kind: 'note',
        body: `${NOTE_MARKER} ${uniqueSuffix}`,
        mentions: [random.drawItem(memberIds)],
      },
    ],
    ['takeOver', {}],
    ['returnToAi', {}],
    ['returnToAi', {}],
    ['returnToAi', {}],
    ['assign', { assignee_id: random.drawBoolean(0.3) ? null : random.drawItem(memberIds) }],
    ['setStatus', { status: random.drawItem(['active', 'resolved']) }],
    [random.drawItem(['addTag', 'removeTag'] as const), { tag_id: random.drawItem(tagIds) }],
  ]);
}
