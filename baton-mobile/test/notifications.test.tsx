import type { Notification } from '@baton/core/models/notification';
import { getMemberCollectionPath } from '@baton/core/paths';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useConnectionStore } from '../store/connection.store';
import { useNotificationStore } from '../store/notification.store';
import { launchSignedInApp, layOutLists } from './support/app';
import { writeDocument } from './support/fake-firestore';
import { CONVERSATION_ID, MEMBER, VISITOR_NAME, VISITOR_QUESTION } from './support/fake-workspace';

async function openNotifications(): Promise<void> {
  await launchSignedInApp();
  await userEvent.press(await screen.findByText('Notifications'));
}

it.each(['offline', 'reconnecting'] as const)(
  'says that an unloaded list needs a connection while %s',
  async (status) => {
    await openNotifications();

    act(() => {
      useNotificationStore.setState({ listStatus: 'loading' });
      useConnectionStore.setState({ status });
    });

    expect(screen.getByText('Notifications will load when you’re back online.')).toBeOnTheScreen();
  },
);

function writeNotification(fields: Partial<Notification> = {}): void {
  const notification: Notification = {
    id: 'notification-1',
    member_id: MEMBER.id,
    conversation_id: CONVERSATION_ID,
    message_id: 'message-1',
    type: 'new_conversation',
    read: false,
    created_at: Date.now(),
    visitor_label: 'Visitor 4BEE',
    actor_id: null,
    preview: VISITOR_QUESTION,
    ...fields,
  };
  const collectionPath = getMemberCollectionPath(MEMBER.workspace_id, MEMBER.id, 'notifications');
  writeDocument(`${collectionPath}/${notification.id}`, notification);
}

/** Opens a list of one notification, and returns its row. */
async function renderNotificationRow(): ReturnType<typeof screen.findByRole> {
  writeNotification();
  await openNotifications();
  await layOutLists();

  return screen.findByRole('button', { name: /New conversation/ });
}

it('shows a name that the visitor entered after the notification was written', async () => {
  expect(await renderNotificationRow()).toHaveTextContent(VISITOR_NAME, { exact: false });
});

it('shows the connection banner only after the finger has lifted', async () => {
  const row = await renderNotificationRow();
  fireEvent(row, 'touchStart');

  act(() => useConnectionStore.setState({ status: 'reconnecting' }));

  expect(screen.queryByText('Reconnecting…')).toBeNull();
  fireEvent(row, 'touchEnd');
  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

it('inserts a new row only after the finger has lifted', async () => {
  const row = await renderNotificationRow();
  fireEvent(row, 'touchStart');

  writeNotification({ id: 'notification-2', type: 'new_message', preview: 'Any news?' });
  await layOutLists();

  expect(screen.queryByText('Any news?')).toBeNull();
  fireEvent(row, 'touchEnd');
  expect(await screen.findByText('Any news?')).toBeOnTheScreen();
});
