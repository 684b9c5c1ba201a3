import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { useOutboxStore } from '../../store/outbox.store';
import { formatDuration } from '../../utils/time';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RowTags } from './RowTags';

interface Props {
  conversation: Conversation;
  now: number;
}

export function RowBadges({ conversation, now }: Props): ReactElement {
  const { id, mode, status, waiting_since, tag_ids, assignee_id } = conversation;
  const assignee = useMember(assignee_id);
  const hasUnsentMessage = useOutboxStore((outbox) =>
    outbox[id]?.some(({ state }) => state.status === 'failed' || state.status === 'refused'),
  );

  return (
    <View className="mt-1 min-h-6 flex-row items-center gap-1.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
        {mode === 'ai' ? (
          <Badge tone="ai" icon="sparkles" label={t('inbox.row.ai')} />
        ) : (
          <Badge tone="accent" icon="person" label={t('inbox.row.human')} />
        )}
        {hasUnsentMessage && <Badge tone="error" label={t('inbox.row.notSent')} />}
        {waiting_since !== null && (
          <Badge
            tone="note"
            label={t('inbox.row.waiting', { wait: formatDuration(now - waiting_since) })}
          />
        )}
        {status === 'resolved' && <Badge label={t('inbox.row.resolved')} />}
        {tag_ids.length > 0 && <RowTags tagIds={tag_ids} />}
      </View>
      {assignee && (
        <View role="img" aria-label={t('inbox.row.assignedTo', { name: assignee.display_name })}>
          <Avatar name={assignee.display_name} imageUrl={assignee.avatar_url} size={24} />
        </View>
      )}
    </View>
  );
}
