import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

interface Props {
  color?: ColorRole;
}

export function Spinner({ color = 'secondary' }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
