import type { BackendContext } from '@baton/backend/context';
import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import { visitorViewSchema, type VisitorView } from '@baton/core/models/visitor';
import type { WorkspaceSettings } from '@baton/core/models/workspace';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import {
  createInProcessBackend,
  type InProcessBackend,
  type InProcessMember,
  type InProcessVisitor,
  type InProcessWorkspace,
} from './backend';
import { ManualAiClient, type AiRequest } from './manual-ai';
import { runBeforeNextCommit } from './transaction-order';

export interface ConversationScenario extends InProcessBackend {
  ai: ManualAiClient;
  workspace: InProcessWorkspace;
  ana: InProcessMember;
  ben: InProcessMember;
  visitor: InProcessVisitor;
  /** The command fields that name the conversation. */
  target: { conversation_id: string };
  readConversation: () => Promise<Conversation>;
  readBodies: (senderType?: Message['sender_type']) => Promise<string[]>;
  readVisitorView: () => Promise<VisitorView | null>;
  /** Runs the pending AI job up to its request. `completion` resolves when the job ends. */
  startAiTurn: () => Promise<{ request: AiRequest; completion: Promise<void> }>;
  /** Runs `competingCommand` between the reads and the commit of the next lock-free write. */
  runBeforeNextCommit: (competingCommand: () => Promise<unknown>) => void;
}

/** An in-process backend with one conversation, whose first message is unanswered. */
export async function createScenario(
  settings: Partial<WorkspaceSettings> = {},
  overrides: Partial<BackendContext> = {},
): Promise<ConversationScenario> {
  const ai = new ManualAiClient();
  const backend = createInProcessBackend({ ai, ...overrides });
  const { store, context } = backend;
  const workspace = await backend.createWorkspace(settings);
  const { id, visitor } = await workspace.createConversation();

  return {
    ...backend,
    ai,
    workspace,
    ana: workspace.admin,
    ben: workspace.operator,
    visitor,
    target: { conversation_id: id },
    readConversation: () => store.readConversation(workspace.id, id),
    readBodies: async (senderType) =>
      (await store.readMessages(workspace.id, id))
        .filter((message) => !senderType || message.sender_type === senderType)
        .map((message) => message.body),
    readVisitorView: () =>
      store.readDocument(
        `${getWorkspaceCollectionPath(workspace.id, 'visitor_views')}/${visitor.uid}`,
        visitorViewSchema,
      ),
    startAiTurn: async () => {
      const completion = backend.runJobs('ai_turn');
      return { request: await ai.waitForRequest(), completion };
    },
    runBeforeNextCommit: (competingCommand) => runBeforeNextCommit(context.db, competingCommand),
  };
}
