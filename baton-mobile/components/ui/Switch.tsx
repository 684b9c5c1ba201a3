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
      className="self-center web:h-6"
      thumbColor={colors['on-accent']}
      trackColor={{ true: colors['accent-fill'], false: colors.line }}
      onValueChange={onChange}
      {...webProps}
      {...props}
    />
  );
}
