import type { Tag } from '@baton/core/models/tag';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { DeleteTagDialog } from '../../components/tags/DeleteTagDialog';
import { TagForm } from '../../components/tags/TagForm';
import { TagList } from '../../components/tags/TagList';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useIsOffline } from '../../hooks/useIsOffline';

type TagAction = { type: 'create' } | { type: 'edit' | 'delete'; tag: Tag };

export default function TagsScreen(): ReactElement {
  const isOffline = useIsOffline();
  const [action, setAction] = useState<TagAction | null>(null);
  const clearAction = (): void => setAction(null);

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('tags.title')} hasBackButton>
          <ConnectionBanner />
        </Header>
      }
    >
      <Button
        icon="add"
        label={t('tags.new')}
        disabled={isOffline}
        onPress={() => setAction({ type: 'create' })}
      />
      <TagList
        onEdit={(tag) => setAction({ type: 'edit', tag })}
        onDelete={(tag) => setAction({ type: 'delete', tag })}
      />
      <Sheet isOpen={action?.type === 'create'} title={t('tags.new')} onClose={clearAction}>
        <TagForm onSaved={clearAction} />
      </Sheet>
      {action?.type === 'edit' && (
        <Sheet isOpen title={t('tags.edit')} onClose={clearAction}>
          <TagForm tag={action.tag} onSaved={clearAction} />
        </Sheet>
      )}
      {action?.type === 'delete' && <DeleteTagDialog tag={action.tag} onClose={clearAction} />}
    </Screen>
  );
}
