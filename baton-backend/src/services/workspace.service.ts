import { randomUUID } from 'node:crypto';
import type { TeamCommand } from '@baton/core/commands/team';
import type { Workspace } from '@baton/core/models/workspace';
import type { BackendContext } from '../context';
import { getWorkspaceRef } from '../repositories/references';
import { stageInvitation, type InvitationContext } from './invitation.service';
import { runAdminCommand } from './workspace-command.service';

/** Creates a workspace and invites its first admin, atomically. */
export async function createWorkspace(
  context: InvitationContext,
  { name, adminEmail }: { name: string; adminEmail: string },
): Promise<Workspace> {
  const workspace: Workspace = {
    id: randomUUID(),
    name,
    default_mode: 'ai',
    ai_instructions: '',
    auto_return_minutes: 0,
    widget_key: randomUUID(),
    created_at: context.getTime(),
  };
  const invitation = { workspace_id: workspace.id, email: adminEmail, role: 'admin' } as const;
  await context.db.runTransaction(async (transaction) => {
    await stageInvitation(context, transaction, invitation, null);
    transaction.create(getWorkspaceRef(context.db, workspace.id), workspace);
  });
  return workspace;
}

export function updateWorkspace(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'updateWorkspace'>,
): Promise<void> {
  const { workspace_id, name, default_mode, ai_instructions, auto_return_minutes } = command;
  return runAdminCommand(context, uid, command, (transaction) => {
    const settings = { name, default_mode, ai_instructions, auto_return_minutes };
    transaction.update(getWorkspaceRef(context.db, workspace_id), settings);
  });
}
