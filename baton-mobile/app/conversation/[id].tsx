import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { ConversationView } from '../../components/thread/ConversationView';
import { ThreadPlaceholder } from '../../components/thread/ThreadPlaceholder';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useConversation } from '../../hooks/useConversation';

type RouteParams = { id: string; messageId?: string; readOnly?: string };

export default function ConversationScreen(): ReactElement {
  const { id, messageId, readOnly } = useLocalSearchParams<RouteParams>();
  const { conversation, isMissing } = useConversation(id);

  if (conversation) {
    return (
      <ConversationView
        key={id}
        conversation={conversation}
        targetMessageId={messageId}
        isReadOnly={readOnly === '1'}
      />
    );
  }
  return (
    <Screen
      header={
        <Header title={t('thread.title')} hasBackButton>
          <ConnectionBanner />
        </Header>
      }
    >
      {isMissing ? (
        <EmptyState icon="chatbubbles-outline" message={t('thread.notFound')} />
      ) : (
        <ThreadPlaceholder />
      )}
    </Screen>
  );
}
