import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePresence } from '../../hooks/usePresence';
import { BUBBLE_STYLES } from './bubble-styles';
import { TypingDots } from './TypingDots';

interface Props {
  conversationId: string;
}

export function VisitorTypingBubble({ conversationId }: Props): ReactElement | null {
  const { isVisitorTyping } = usePresence(conversationId);

  if (!isVisitorTyping) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('thread.visitorTyping')}
      className={`mt-2.5 ${BUBBLE_STYLES.visitor.containerClass}`}
    >
      <TypingDots />
    </View>
  );
}
