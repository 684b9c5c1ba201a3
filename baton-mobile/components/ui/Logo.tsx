import { Image } from 'expo-image';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import logoImage from '../../assets/logo.png';

interface Props {
  size?: number;
}

export function Logo({ size = 72 }: Props): ReactElement {
  return (
    <Image
      source={logoImage}
      accessibilityLabel={t('common.appName')}
      style={{ width: size, height: size }}
    />
  );
}
