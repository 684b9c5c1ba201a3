import type { VisitorCommand } from '@baton/core/commands/visitor';
import { createClientId } from '../client-id';
import type { Contact, PendingPageView } from '../store/state';
import type { Store } from '../store/store';
import { watchState } from '../subscriptions';
import type { RunCommand } from './commands';
import { createSerialTask } from './serial-task';

/** Uploads contact details and page views, but only while a conversation exists. */
export function startVisitorSync(store: Store, runCommand: RunCommand): void {
  const uploadChanges = createSerialTask(async () => {
    const { view, isReconnecting } = store.getState();
    if (!view || isReconnecting) return;
    try {
      await uploadContact(store, runCommand);
      await uploadPageView(store, runCommand);
    } catch {
      // The data stays in storage and is retried at the next navigation or reconnection.
    }
  });
  watchState(store, (state) => state.view !== null && !state.isReconnecting, uploadChanges);
  watchState(store, (state) => state.contact, uploadChanges);
  watchState(store, (state) => state.pendingPageViews, uploadChanges);
}

export function getContactFields({
  name,
  email,
}: Contact): Pick<VisitorCommand<'updateVisitor'>, 'name' | 'email'> {
  return { name: name || null, email: email || null };
}

export function removePageViews(store: Store, uploadedPageViews: PendingPageView[]): void {
  const uploadedIds = new Set(uploadedPageViews.map(({ clientId }) => clientId));
  const { pendingPageViews } = store.getState();
  store.persist({
    pendingPageViews: pendingPageViews?.filter(({ clientId }) => !uploadedIds.has(clientId)),
  });
}

async function uploadContact(store: Store, runCommand: RunCommand): Promise<void> {
  const { contact } = store.getState();
  if (!contact || contact.isUploaded) return;
  await runCommand({
    command: 'updateVisitor',
    client_id: createClientId(),
    ...getContactFields(contact),
  });
  if (store.getState().contact === contact)
    store.persist({ contact: { ...contact, isUploaded: true } });
}

/** One page view per command, under its own `client_id`, so that retries and tabs add no duplicate. */
async function uploadPageView(store: Store, runCommand: RunCommand): Promise<void> {
  const { pendingPageViews, clockOffsetMs = 0 } = store.getState();
  const pageView = pendingPageViews?.[0];
  if (!pageView) return;
  const page = { ...pageView.page, viewed_at: pageView.page.viewed_at + clockOffsetMs };
  await runCommand({ command: 'updateVisitor', client_id: pageView.clientId, pages: [page] });
  removePageViews(store, [pageView]);
}
