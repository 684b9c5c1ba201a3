import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from './BackButton';
import { HeaderSurface } from './HeaderSurface';
import { Text } from './Text';

// Above this scale, a one-word title no longer fits beside an action on a 360-point screen.
const MAX_TITLE_FONT_SCALE = 1.15;

interface Props {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Rendered below the title row, without padding. */
  children?: ReactNode;
}

export function Header({ title, subtitle, hasBackButton, actions, children }: Props): ReactElement {
  return (
    <HeaderSurface>
      <View
        className={`min-h-14 flex-row items-center gap-1 pr-2 ${hasBackButton ? 'py-2 pl-1' : 'pb-3 pl-4 pt-4'}`}
      >
        {hasBackButton && <BackButton />}
        <View className="flex-1 pr-2">
          <Text
            role="heading"
            variant={hasBackButton ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="chip" weight="regular" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}
