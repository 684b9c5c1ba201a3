import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { FontWeight } from '../../constants/theme';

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

const IsNestedContext = createContext(false);

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: FontWeight;
}

/** Defaults to primary body text. A nested `Text` inherits each prop that it omits. */
export function Text({ variant, color, weight, className = '', ...props }: Props): ReactElement {
  const isNested = use(IsNestedContext);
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
    <IsNestedContext value>
      <NativeText className={classNames.filter(Boolean).join(' ')} {...props} />
    </IsNestedContext>
  );
}
