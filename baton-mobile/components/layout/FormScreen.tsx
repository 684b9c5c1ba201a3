import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Button } from '../ui/Button';
import { DiscardDialog } from '../ui/DiscardDialog';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface Props {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A screen with Save in its header. Leaving it while `isDirty` requires confirmation. */
export function FormScreen({ title, isDirty, isSaving, onSave, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  const saveButton = (
    <Button
      size="compact"
      className="mr-2 min-w-[72px]"
      label={t('common.save')}
      isBusy={isSaving}
      disabled={!isDirty || isOffline}
      onPress={onSave}
    />
  );

  return (
    <Screen
      isScrollable
      header={
        <Header title={title} hasBackButton actions={saveButton}>
          <ConnectionBanner />
        </Header>
      }
    >
      {children}
      {blockedAction && (
        <DiscardDialog
          isOpen
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
