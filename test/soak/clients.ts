import { randomUUID } from 'node:crypto';
import type { ConversationCommandName } from '@baton/core/commands/team';
import type { Conversation } from '@baton/core/models/conversation';
import type { Workspace } from '@baton/core/models/workspace';
import type { User } from 'firebase/auth';
import { createTeamCommandRunner, createVisitorCommandRunner } from '../../dev/client/commands';
import type { AcknowledgedMessage } from './checker';
import type { FaultInjector } from './faults';
import { NOTE_MARKER } from './faulty-ai';
import { SeededRandom } from './random';
import type { WorkerPool } from './worker-pool';

/** Operators choose among this many recently active conversations, so that they collide. */
const CONTENDED_CONVERSATION_COUNT = 8;
const COMMANDS_PER_OPERATOR_ROUND = 4;
/** Restores AI mode while an answer from the previous epoch may still be in progress. */
const INTERRUPTION_ROUND: DrawnCommand[] = [
  ['takeOver', {}],
  ['returnToAi', {}],
];
const INTERRUPTION_PROBABILITY = 0.4;
/** A killed worker's transaction locks its conversation for a minute, so an operator moves on. */
const MAX_OPERATOR_FAILURES = 2;

export interface SoakEnvironment {
  seed: string;
  pool: WorkerPool;
  faults: FaultInjector;
  workspace: Workspace;
  memberIds: string[];
  tagIds: string[];
  /** In order of acknowledgement. */
  acknowledgedMessages: AcknowledgedMessage[];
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
  sender: string,
): RoundRunner {
  const { seed, pool, faults, workspace, acknowledgedMessages } = environment;
  const random = new SeededRandom(`${seed}:${sender}`);
  const createRunner = () =>
    createTeamCommandRunner({ stack: pool.selectStack(), user }, workspace.id);
  let commandCount = 0;

  return async () => {
    const visitorMessages = acknowledgedMessages.filter((message) =>
      message.sender.startsWith('visitor'),
    );
    const { conversationId } = random.drawItem(
      visitorMessages.slice(-CONTENDED_CONVERSATION_COUNT),
    );
    let lastSeenConversation: Conversation | undefined;
    for (const [command, fields] of drawRound(environment, random)) {
      const client_id = `${sender}-${++commandCount}`;
      const request = {
        ...fields,
        client_id,
        conversation_id: conversationId,
        epoch: lastSeenConversation?.epoch,
        seen_seq: lastSeenConversation?.seq,
      };
      try {
        const response = await faults.sendCommand(
          () => createRunner()(command, request),
          MAX_OPERATOR_FAILURES,
        );
        lastSeenConversation = response?.conversation;
        if (response && fields.body)
          acknowledgedMessages.push({ sender, id: client_id, body: fields.body, conversationId });
      } catch {
        faults.counts.abandonedCommands += 1;
        return;
      }
    }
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
