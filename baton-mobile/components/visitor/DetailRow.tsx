import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_CLASS = 'min-h-11 flex-row items-center gap-4 border-b-hair border-hairline py-2';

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
      <View className="flex-1">
        <Text
          selectable={!onPress}
          color={onPress ? 'accent' : textColor}
          numberOfLines={onPress ? 1 : undefined}
          ellipsizeMode="middle"
          className="text-right"
        >
          {value ?? t('visitor.unknown')}
        </Text>
        {caption ? (
          <Text variant="caption" color="note" className="text-right">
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
