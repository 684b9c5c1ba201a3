import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

interface Props {
  color?: ColorRole;
}

export function Spinner({ color = 'secondary' }: Props): ReactElement {
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
