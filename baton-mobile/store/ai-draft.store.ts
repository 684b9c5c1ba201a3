import type { AiDraft } from '@baton/core/models/activity';
import { createKeyedStore } from './keyed-store';

/** The last AI draft of each open conversation, by conversation id. It may be from a past turn. */
export const useAiDraftStore = createKeyedStore<AiDraft | null>();
