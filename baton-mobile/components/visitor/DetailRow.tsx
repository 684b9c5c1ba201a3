import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// A value that does not fit beside its label wraps below it.
const ROW_CLASS =
  'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-0.5 border-b-hair border-hairline py-2';

interface Props {
  label: string;
  /** Null is shown as unknown. */
  value: string | null;
  caption?: string;
  /** Makes the row a link. */
  onPress?: () => void;
}

export function DetailRow({ label, value, caption, onPress }: Props): ReactElement {
  const textColor = value === null ? 'secondary' : 'primary';
  const content = (
    <>
      <Text color="secondary">{label}</Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        <Text
          selectable={!onPress}
          color={onPress ? 'accent' : textColor}
          numberOfLines={onPress ? 1 : undefined}
          ellipsizeMode="middle"
          className="max-w-full"
        >
          {value ?? t('visitor.unknown')}
        </Text>
        {caption ? (
          <Text variant="caption" color="note">
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View role="group" aria-label={label} className={ROW_CLASS}>
        {content}
      </View>
    );
  return (
    <Touchable role="link" className={ROW_CLASS} onPress={onPress}>
      {content}
    </Touchable>
  );
}
