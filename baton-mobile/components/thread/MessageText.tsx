import { getTextDirection } from '@baton/core/text/direction';
import type { ReactElement, ReactNode } from 'react';
import { copyMessage } from '../../lib/clipboard';
import type { MessageSegment } from '../../utils/message-segments';
import type { BubbleVariant } from '../../utils/thread-rows';
import { Text } from '../ui/Text';
import { BUBBLE_STYLES } from './bubble-styles';
import { MessageLink } from './MessageLink';

interface Props {
  variant: BubbleVariant;
  body: string;
  segments: MessageSegment[];
}

export function MessageText({ variant, body, segments }: Props): ReactElement {
  const { textColor, linkColor } = BUBBLE_STYLES[variant];
  const direction = getTextDirection(body);

  function renderSegment(segment: MessageSegment, index: number): ReactNode {
    switch (segment.type) {
      case 'text':
        return segment.text;
      case 'mention':
        return (
          <Text key={index} weight="semibold" color={linkColor}>
            {segment.text}
          </Text>
        );
      case 'link':
        return (
          <MessageLink
            key={index}
            url={segment.href}
            color={linkColor}
            onLongPress={() => void copyMessage(body)}
          >
            {segment.text}
          </MessageLink>
        );
    }
  }

  return (
    <Text
      color={textColor}
      className={`max-w-full grow ${direction === 'rtl' ? 'text-right' : 'text-left'}`}
      style={{ writingDirection: direction }}
    >
      {segments.map(renderSegment)}
    </Text>
  );
}
