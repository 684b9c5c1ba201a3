import { ControlsPage } from '../e2e/pages/controls';
import { NotificationsPage } from '../e2e/pages/notifications';
import { expect } from './fixtures';
import { readPushSubscriptions } from './push';
import { test as baseTest } from './thread-fixtures';
import type { TestMember } from './workspace';

interface ControlFixtures {
  /** Opens a conversation and waits for its header. `member` defaults to `workspace.operator`. */
  openControls: (conversationId: string, member?: TestMember) => Promise<ControlsPage>;
  /** Opens the inbox on a new device and waits until that device is registered for pushes. */
  openRegisteredDevice: (member: TestMember) => Promise<NotificationsPage>;
}

export const test = baseTest.extend<ControlFixtures>({
  openControls: ({ openApp, workspace }, provide) =>
    provide(async (conversationId, member = workspace.operator) => {
      const controls = new ControlsPage(
        await openApp(member, { path: `/conversation/${conversationId}` }),
      );
      await expect(controls.header).toBeVisible();
      return controls;
    }),

  openRegisteredDevice: ({ openApp, workspace }, provide) =>
    provide(async (member) => {
      const { length: previousCount } = await readPushSubscriptions(workspace.id, member.id);
      const page = await openApp(member);
      await expect
        .poll(() => readPushSubscriptions(workspace.id, member.id))
        .toHaveLength(previousCount + 1);
      return new NotificationsPage(page);
    }),
});
