import { FORMER_MEMBER_NAME } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { copyMessage } from '../../lib/clipboard';
import { openLink } from '../../lib/links';
import { splitMessageBody } from '../../utils/message-segments';
import { formatClockTime } from '../../utils/message-time';
import type { BubbleRow, Delivery } from '../../utils/thread-rows';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BUBBLE_STYLES } from './bubble-styles';
import { MessageText } from './MessageText';
import { SenderLabel } from './SenderLabel';

const COPY_ACTION = 'copy';

const DELIVERY_ICONS: Record<Delivery, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark-outline',
  seen: 'checkmark-done-outline',
  failed: 'alert-circle-outline',
};

interface Props {
  row: BubbleRow;
}

function useSenderLabel({ variant, senderId, senderName }: BubbleRow): string {
  const name = useMember(senderId)?.display_name ?? senderName ?? FORMER_MEMBER_NAME;
  if (variant === 'operator') return name;
  return variant === 'note' ? t('thread.noteFrom', { name }) : t(`thread.${variant}`);
}

export function MessageBubble({ row }: Props): ReactElement {
  const { variant, body, delivery } = row;
  const { containerClass, detailColor } = BUBBLE_STYLES[variant];
  const sender = useSenderLabel(row);
  const segments = splitMessageBody(body, row.mentionSpans);
  const time = formatClockTime(row.time);
  const isOutgoing = variant !== 'visitor';
  const details = isOutgoing ? `${time}, ${t(`thread.delivery.${delivery}`)}` : time;

  // A screen reader treats the bubble as one element, so its links are offered as actions.
  const linkActions = segments
    .filter((segment) => segment.type === 'link')
    .map(({ href, text }) => ({ name: href, label: t('thread.openLink', { link: text }) }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === COPY_ACTION) void copyMessage(body);
    else openLink(nativeEvent.actionName);
  }

  return (
    <Touchable
      role="article"
      aria-label={`${sender}: ${body}, ${details}`}
      accessibilityActions={[{ name: COPY_ACTION, label: t('thread.copy') }, ...linkActions]}
      className={containerClass}
      onAccessibilityAction={handleAccessibilityAction}
      onLongPress={() => void copyMessage(body)}
    >
      {isOutgoing && (row.isGroupStart || variant === 'note') && (
        <SenderLabel variant={variant} label={sender} />
      )}
      {/* The time shares the line of a short text and wraps below a long one. */}
      <View className="flex-row flex-wrap items-end justify-end gap-x-2">
        <MessageText variant={variant} body={body} segments={segments} />
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" color={detailColor}>
            {time}
          </Text>
          {isOutgoing && <Icon name={DELIVERY_ICONS[delivery]} size={14} color={detailColor} />}
        </View>
      </View>
    </Touchable>
  );
}
