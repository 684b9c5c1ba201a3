import type { Member } from '@baton/core/models/member';
import type { OutgoingMail } from '../clients/mail.client';
import type { BackendContext } from '../context';
import type { TaskOf } from '../repositories/job.repository';
import { getMemberRef, getWorkspaceRef } from '../repositories/references';
import { requireData, runOptimistically, writeIfUnchanged } from '../repositories/unit-of-work';

type InvitationTask = TaskOf<'send_invitation'>;

/** Records a failed attempt at once, so that admins see it while the job is being retried. */
export async function sendInvitation(context: BackendContext, task: InvitationTask): Promise<void> {
  const member = (await getMemberRef(context.db, task.workspace_id, task.member_id).get()).data();
  if (!member || !isAwaitingMail(member)) return;

  try {
    await context.mailer.sendMail(await composeInvitation(context, member, task.inviter_id));
  } catch (error: unknown) {
    await recordDelivery(context, task, 'failed');
    throw error;
  }
  await recordDelivery(context, task, 'sent');
}

export function recordDelivery(
  { db }: BackendContext,
  { workspace_id, member_id }: InvitationTask,
  delivery: 'sent' | 'failed',
): Promise<void> {
  return runOptimistically(db, async ({ writer }) => {
    const snapshot = await getMemberRef(db, workspace_id, member_id).get();
    const member = snapshot.data();
    if (member && isAwaitingMail(member)) {
      writeIfUnchanged(writer, snapshot, { invitation_delivery: delivery });
    }
  });
}

function isAwaitingMail({ active, joined_at, invitation_delivery }: Member): boolean {
  return active && joined_at === null && invitation_delivery !== 'sent';
}

async function composeInvitation(
  { auth, db }: BackendContext,
  { workspace_id, email, role }: Member,
  inviterId: string | null,
): Promise<OutgoingMail> {
  const [workspace, inviter, passwordLink] = await Promise.all([
    getWorkspaceRef(db, workspace_id).get(),
    inviterId ? getMemberRef(db, workspace_id, inviterId).get() : null,
    auth.generatePasswordResetLink(email),
  ]);
  const workspaceName = toSingleLine(requireData(workspace).name);
  const inviterName = inviter?.data()?.display_name;
  const opening = inviterName ? `${toSingleLine(inviterName)} invited you` : 'You’re invited';

  return {
    to: email,
    subject: `You’re invited to ${workspaceName} on Baton`,
    text: [
      `${opening} to join ${workspaceName} on Baton as an ${role}. Baton is the app where the team answers its website chats.`,
      `First, choose a password:\n${passwordLink}`,
      `Then open Baton and sign in as ${email}. If you already use Baton, or prefer “Continue with Google”, just sign in.`,
      'If the link has expired, tap “Forgot password” on the sign-in screen to get a new one.',
      'If you weren’t expecting this invitation, you can ignore it.',
    ].join('\n\n'),
  };
}

/** Prevents a name from adding lines to the headers or the body. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}
