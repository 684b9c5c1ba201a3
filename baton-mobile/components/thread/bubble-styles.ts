import type { BubbleVariant } from '../../utils/thread-rows';
import type { IconName } from '../ui/Icon';
import type { TextColor } from '../ui/Text';

interface BubbleStyle {
  containerClass: string;
  textColor: TextColor;
  linkColor: TextColor;
  /** The color of the sender's name, the time and the delivery icon. */
  detailColor: TextColor;
  senderIcon?: IconName;
}

const SHAPE_CLASS = 'rounded-2xl px-3 py-2';

export const BUBBLE_STYLES: Record<BubbleVariant, BubbleStyle> = {
  visitor: {
    containerClass: `${SHAPE_CLASS} max-w-[78%] self-start rounded-bl-md border-hair border-hairline bg-surface`,
    textColor: 'primary',
    linkColor: 'accent',
    detailColor: 'secondary',
  },
  operator: {
    containerClass: `${SHAPE_CLASS} max-w-[78%] self-end rounded-br-md bg-accent-fill`,
    textColor: 'on-accent',
    linkColor: 'on-accent',
    detailColor: 'on-accent',
  },
  ai: {
    containerClass: `${SHAPE_CLASS} max-w-[78%] self-end rounded-br-md border-hair border-line bg-ai-tint`,
    textColor: 'primary',
    linkColor: 'ai',
    detailColor: 'ai',
    senderIcon: 'sparkles-outline',
  },
  note: {
    containerClass: `${SHAPE_CLASS} border-hair border-line bg-note-tint`,
    textColor: 'primary',
    linkColor: 'accent',
    detailColor: 'note',
    senderIcon: 'lock-closed-outline',
  },
};
