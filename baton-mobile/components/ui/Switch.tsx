import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Platform } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';

interface Props {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, onChange, ...props }: Props): ReactElement {
  const colors = useThemeColors();
  // react-native-web applies `thumbColor` only while the switch is off.
  const webProps = Platform.select({ web: { activeThumbColor: colors['on-accent'] } });
  return (
    <NativeSwitch
      aria-label={label}
      hitSlop={10}
      // react-native-web ignores `hitSlop`, so its invisible input is enlarged instead.
      className={`self-center web:[&>input]:-top-3 web:[&>input]:size-11 ${props.disabled ? 'web:opacity-40' : ''}`}
      thumbColor={colors['on-accent']}
      trackColor={{ true: colors['accent-fill'], false: colors.line }}
      onValueChange={onChange}
      {...webProps}
      {...props}
    />
  );
}
