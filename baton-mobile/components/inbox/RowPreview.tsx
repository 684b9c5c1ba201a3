import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../hooks/useSession';
import { formatPreview } from '../../utils/conversation-labels';
import { getShortName } from '../../utils/member-name';
import { Text } from '../ui/Text';

/** The preview, prefixed with its sender unless that is the visitor or the system. */
function usePreviewText({ last_message_preview: text, preview_source }: Conversation): string {
  const { memberId } = useSession();
  const member = useMember(preview_source?.sender_member_id ?? null);

  if (preview_source?.sender_type === 'ai') return formatPreview('reply', t('inbox.row.ai'), text);
  if (preview_source?.sender_type !== 'operator') return text;
  const isMine = preview_source.sender_member_id === memberId;
  const sender = isMine ? t('inbox.row.you') : getShortName(member?.display_name);
  return formatPreview(preview_source.kind, sender, text);
}

interface Props {
  conversation: Conversation;
  isUnread: boolean;
}

export function RowPreview({ conversation, isUnread }: Props): ReactElement {
  const text = usePreviewText(conversation);
  return (
    <Text
      variant="preview"
      weight={isUnread ? 'semibold' : 'regular'}
      color={isUnread ? 'primary' : 'secondary'}
      numberOfLines={1}
    >
      {text}
    </Text>
  );
}
