import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { signInAsVisitor, signInWithPassword } from '../client/auth';
import {
  createTeamCommandRunner,
  createVisitorCommandRunner,
  type TeamCommandRunner,
} from '../client/commands';
import { StoreReader } from '../client/store-reader';
import { getSeedAccount } from '../seed/accounts';
import { SHOP_WORKSPACE } from '../seed/shop-workspace';
import { connectAdminApp } from '../stack/admin-app';
import { runScript, ScriptError } from '../stack/script';
import { DEV_STACK as stack, getOrigin } from '../stack/stack';
import { parseChatFile, type Chat } from './chat-file';
import { findDifference } from './compare';
import { replayChat } from './replay-chat';

const CONCURRENCY = 3;

await runScript(async (signal) => {
  const chats = await readChats();
  const { workspaceId, runOperatorCommand } = await signInOperator();

  let replayedCount = 0;
  const replayedChats = await pMap(
    chats,
    async (chat) => {
      const caller = { stack, user: await signInAsVisitor(stack) };
      const runVisitorCommand = createVisitorCommandRunner(caller, SHOP_WORKSPACE.widget_key);
      const conversationId = await replayChat(chat, { runOperatorCommand, runVisitorCommand });
      replayedCount += 1;
      console.log(`Replayed ${replayedCount} of ${chats.length} chats`);
      return { ...chat, conversationId };
    },
    { concurrency: CONCURRENCY, signal },
  );
  await verifyChats(workspaceId, replayedChats);
});

async function readChats(): Promise<Chat[]> {
  const [fileName, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!fileName || extraArguments.length > 0)
    throw new ScriptError('Usage: npm run replay -- FILE');

  // npm runs scripts in the repository root, and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  const content = await readFile(filePath)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch((cause: Error) => {
      throw new ScriptError(`Cannot read ${fileName}: ${cause.message}`, { cause });
    });
  return parseChatFile(content);
}

async function signInOperator(): Promise<{
  workspaceId: string;
  runOperatorCommand: TeamCommandRunner;
}> {
  // The shop starts last, so a response from it means that the whole backend is ready.
  await fetch(getOrigin(stack, 'shop')).catch((cause: unknown) => {
    throw new ScriptError('The dev backend is not running. Start it with: npm run dev', { cause });
  });
  const caller = { stack, user: await signInWithPassword(stack, getSeedAccount('operator')) };
  const { memberships } = await createTeamCommandRunner(caller)('join', {});
  const workspaceId = memberships[0]?.workspace_id;
  if (!workspaceId)
    throw new ScriptError('The seed operator has no workspace. Restart the dev backend.');
  return { workspaceId, runOperatorCommand: createTeamCommandRunner(caller, workspaceId) };
}

async function verifyChats(
  workspaceId: string,
  chats: (Chat & { conversationId: string })[],
): Promise<void> {
  const store = new StoreReader(getFirestore(connectAdminApp(stack)));
  const differences: string[] = [];
  for (const { conversationId, lineNumber, turns } of chats) {
    const difference = findDifference(turns, await store.readMessages(workspaceId, conversationId));
    if (difference) differences.push(`Line ${lineNumber}, ${difference}`);
  }
  if (differences.length > 0) throw new ScriptError(differences.join('\n'));

  const messageCount = chats.flatMap((chat) => chat.turns).length;
  console.log(`All ${messageCount} messages are stored once each, in order and unchanged.`);
}
