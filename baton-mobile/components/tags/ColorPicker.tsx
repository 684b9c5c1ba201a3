import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PALETTE } from '../../constants/theme';
import { Touchable } from '../ui/Touchable';

const COLOR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

interface Props {
  value: string;
  disabled: boolean;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, disabled, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('tags.color')} className="flex-row flex-wrap gap-y-1">
      {COLOR_NAMES.map((colorName) => {
        const color = PALETTE[colorName];
        const isSelected = color === value;
        return (
          <Touchable
            key={colorName}
            role="radio"
            aria-label={t(`tags.colors.${colorName}`)}
            aria-checked={isSelected}
            disabled={disabled}
            className="w-1/5 items-center"
            onPress={() => onChange(color)}
          >
            <View
              className={`h-11 w-11 rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-surface'}`}
            >
              <View className="flex-1 rounded-full" style={{ backgroundColor: color }} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
