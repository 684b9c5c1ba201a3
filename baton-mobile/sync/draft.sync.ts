import { z } from 'zod';
import { readDurableEntry, writeDurableEntry, type StorageScope } from '../lib/storage';
import { useDraftStore } from '../store/draft.store';
import { isCurrentSession } from '../store/session.store';
import { draftSchema } from '../types/draft';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';

const STORAGE_ENTRY_NAME = 'drafts';
const storedDraftsSchema = z.record(z.string(), draftSchema);

export async function hasStoredDraftText(scope: StorageScope): Promise<boolean> {
  const drafts = await readDurableEntry(scope, STORAGE_ENTRY_NAME, storedDraftsSchema);
  return Object.values(drafts ?? {}).some(({ reply, note }) => `${reply}${note}`.trim() !== '');
}

async function restoreDrafts(session: Session): Promise<void> {
  const storedDrafts = await readDurableEntry(session, STORAGE_ENTRY_NAME, storedDraftsSchema);
  if (!storedDrafts || !isCurrentSession(session)) return;
  useDraftStore.setState((typedDrafts) => ({ ...storedDrafts, ...typedDrafts }));
}

/** Writes at every edit, without a debounce, because the OS can end the app at any time. */
export function startDraftSync(session: Session): Unsubscribe {
  restoreDrafts(session).catch(console.warn);
  const unsubscribe = useDraftStore.subscribe((drafts) => {
    writeDurableEntry(session, STORAGE_ENTRY_NAME, drafts).catch(console.warn);
  });
  return () => {
    unsubscribe();
    useDraftStore.setState({}, true);
  };
}
