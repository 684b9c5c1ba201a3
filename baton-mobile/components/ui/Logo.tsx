import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import logoImage from '../../assets/logo.png';

interface Props {
  size?: number;
}

export function Logo({ size = 72 }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      source={logoImage}
      accessibilityLabel={t('common.appName')}
      style={{ width: size, height: size }}
    />
  );
}
