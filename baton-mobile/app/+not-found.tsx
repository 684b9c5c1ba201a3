import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<Header title={t('common.notFound.title')} />}>
      <EmptyState icon="compass-outline" message={t('common.notFound.message')}>
        <Button label={t('common.notFound.openInbox')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
