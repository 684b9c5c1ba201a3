import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.notFound.title')} />}>
      <EmptyState icon="compass-outline" message={t('common.notFound.message')}>
        <Button label={t('common.notFound.openInbox')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
