import type { Conversation } from '@baton/core/models/conversation';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLive } from '../../hooks/useIsLive';
import { usePresence } from '../../hooks/usePresence';
import { useVisitorDetails } from '../../hooks/useVisitorDetails';
import type { ConversationSheetProps } from '../../types/conversation-sheet';
import { LoadingState } from '../connection/LoadingState';
import { Avatar } from '../ui/Avatar';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ListSection } from './ListSection';
import { PageViewRow } from './PageViewRow';
import { PastConversationRow } from './PastConversationRow';
import { VisitorFields } from './VisitorFields';

export function VisitorSheet({
  conversation,
  isOpen,
  onClose,
}: ConversationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={t('visitor.title')} onClose={onClose}>
      <VisitorIdentity conversation={conversation} />
      <VisitorDetails conversation={conversation} onClose={onClose} />
    </Sheet>
  );
}

function VisitorIdentity({ conversation }: { conversation: Conversation }): ReactElement {
  const { isVisitorOnline } = usePresence(conversation.id);
  const isLive = useIsLive();
  const name = conversation.visitor_label;
  return (
    <View className="items-center">
      <Avatar name={name} size={80} presence={isVisitorOnline ? 'online' : undefined} />
      <Text selectable variant="heading" className="w-full pt-3 text-center">
        {name}
      </Text>
      {isLive && (
        <Text variant="preview" color={isVisitorOnline ? 'success' : 'secondary'}>
          {isVisitorOnline ? t('visitor.online') : t('visitor.offline')}
        </Text>
      )}
    </View>
  );
}

function VisitorDetails({
  conversation,
  onClose,
}: Omit<ConversationSheetProps, 'isOpen'>): ReactElement {
  const details = useVisitorDetails(conversation.workspace_id, conversation.visitor_id);

  function openPastConversation(id: string): void {
    onClose();
    router.push({ pathname: '/conversation/[id]', params: { id, readOnly: '1' } });
  }

  if (details.status === 'loading') return <LoadingState rowCount={8} isTextOnly />;
  if (details.status === 'failed') {
    return <ErrorState message={t('visitor.loadFailed')} onRetry={details.retry} />;
  }

  const pastConversations = details.conversations.filter(({ id }) => id !== conversation.id);
  return (
    <>
      <VisitorFields visitor={details.visitor} pageViews={details.pageViews} />
      <ListSection title={t('visitor.pages')} emptyMessage={t('visitor.noPages')}>
        {details.pageViews.map((pageView) => (
          <PageViewRow key={pageView.id} pageView={pageView} />
        ))}
      </ListSection>
      <ListSection
        title={t('visitor.pastConversations')}
        emptyMessage={t('visitor.noPastConversations')}
      >
        {pastConversations.map((pastConversation) => (
          <PastConversationRow
            key={pastConversation.id}
            conversation={pastConversation}
            onPress={() => openPastConversation(pastConversation.id)}
          />
        ))}
      </ListSection>
      <Text variant="caption" color="secondary" className="pt-6">
        {t('visitor.locationCredit')}
      </Text>
    </>
  );
}
