import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { MAX_BAR_FONT_SCALE, type FontWeight } from '../../constants/theme';

const VARIANTS = {
  title: { sizeClass: 'text-title', weight: 'bold' },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  label: { sizeClass: 'text-label', weight: 'semibold' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  preview: { sizeClass: 'text-preview', weight: 'regular' },
  chip: { sizeClass: 'text-chip', weight: 'semibold' },
  caption: { sizeClass: 'text-caption', weight: 'regular' },
  tab: { sizeClass: 'text-tab', weight: 'medium' },
} as const;

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  surface: 'text-surface',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  ai: 'text-ai',
  note: 'text-note',
  error: 'text-error',
  success: 'text-success',
};
export type TextColor = keyof typeof COLOR_CLASSES;

const ALIGNMENT_CLASS_PATTERN = /\btext-(center|right)\b/;

const TextParentContext = createContext<'content' | 'bar' | 'text'>('content');

/** Limits the font scale inside a fixed bar, so that large text leaves room for the content. */
export function BarTextScope({ children }: PropsWithChildren): ReactElement {
  return <TextParentContext value="bar">{children}</TextParentContext>;
}

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: FontWeight;
}

/** Defaults to primary body text. A nested `Text` inherits each prop that it omits. */
export function Text({ variant, color, weight, className = '', ...props }: Props): ReactElement {
  const parent = use(TextParentContext);
  const isNested = parent === 'text';
  const resolvedVariant = variant ?? (isNested ? undefined : 'body');
  const resolvedColor = color ?? (isNested ? undefined : 'primary');
  const resolvedWeight = weight ?? (resolvedVariant && VARIANTS[resolvedVariant].weight);
  const classNames = [
    // Automatic alignment would move a right-to-left name to the far edge of its row.
    !isNested && !ALIGNMENT_CLASS_PATTERN.test(className) && 'text-left',
    resolvedVariant && VARIANTS[resolvedVariant].sizeClass,
    resolvedColor && COLOR_CLASSES[resolvedColor],
    resolvedWeight && WEIGHT_CLASSES[resolvedWeight],
    className,
  ];

  return (
    <TextParentContext value="text">
      <NativeText
        className={classNames.filter(Boolean).join(' ')}
        maxFontSizeMultiplier={parent === 'bar' ? MAX_BAR_FONT_SCALE : undefined}
        {...props}
      />
    </TextParentContext>
  );
}
