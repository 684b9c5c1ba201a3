import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The color of the label and icon while this option is selected. */
  color?: TextColor;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /**
   * Stretches the segments across a column. In a row, Yoga would give the control all of the row's
   * width and leave none for its siblings, although a browser would not.
   */
  isFullWidth?: boolean;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
  disabled,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-0.5">
      {/* The track is shorter than the segments' 44-point touch targets. */}
      <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-hairline" />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? (option.color ?? 'primary') : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            className={`min-w-11 shrink py-1.5 ${isFullWidth ? 'grow' : ''}`}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
          >
            <View
              className={`min-h-8 flex-row items-center justify-center gap-1 rounded-[10px] px-2.5 ${isSelected ? 'bg-surface' : 'bg-hairline'}`}
            >
              {option.icon && <Icon name={option.icon} size={14} color={color} />}
              <Text
                variant="chip"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="shrink"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
