import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorRole } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: Props): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
