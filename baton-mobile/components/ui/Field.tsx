import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import {
  useId,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { useIsInSheet } from './SheetContext';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput moves its sheet above the keyboard. On web it throws on blur.
const SheetTextInput = (
  Platform.OS === 'web' ? TextInput : cssInterop(BottomSheetTextInput, { className: 'style' })
) as ComponentType<InputProps>;

export interface FieldProps extends InputProps {
  label: string;
  /** Secondary text at the end of the label row, such as a character count. */
  labelDetail?: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  disabled?: boolean;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-error';
  return isFocused ? 'border-accent' : 'border-line';
}

export function Field({
  label,
  labelDetail,
  isLabelHidden,
  icon,
  error,
  hint,
  trailing,
  disabled,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const colors = useThemeColors();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useIsInSheet() ? SheetTextInput : TextInput;
  const hasError = Boolean(error);

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text aria-hidden variant="preview" weight="medium" className="max-w-full">
            {label}
          </Text>
          {labelDetail ? (
            <Text variant="caption" color="secondary">
              {labelDetail}
            </Text>
          ) : null}
        </View>
      )}
      <View
        className={`min-h-[50px] flex-row items-center rounded-xl border bg-field pl-3.5 ${getBorderClass(hasError, isFocused)}`}
      >
        {icon && <Icon name={icon} size={20} color={hasError ? 'error' : 'secondary'} />}
        <Input
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={error || hint ? messageId : undefined}
          aria-disabled={disabled}
          readOnly={disabled}
          placeholderTextColor={colors.secondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch py-3 pr-3.5 font-regular text-[16px] text-primary web:text-ellipsis web:outline-none ${icon ? 'pl-2.5' : 'pl-0'} ${inputProps.multiline ? 'max-h-60 min-h-40' : ''} ${disabled ? 'opacity-60' : ''}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}
