import type { MessageKind } from '@baton/core/models/message';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { SuggestButton } from './SuggestButton';

interface Props {
  conversationId: string;
  kind: MessageKind;
  onKindChange: (kind: MessageKind) => void;
}

export function ComposerToolbar({ conversationId, kind, onKindChange }: Props): ReactElement {
  const isOffline = useIsOffline();

  return (
    <View className="flex-row items-center justify-between gap-3">
      <SegmentedControl
        label={t('composer.kindLabel')}
        options={[
          { value: 'reply', label: t('composer.reply'), color: 'accent' },
          { value: 'note', label: t('composer.note'), icon: 'lock-closed-outline', color: 'note' },
        ]}
        value={kind}
        disabled={isOffline}
        onChange={onKindChange}
      />
      {kind === 'reply' && !isOffline ? (
        <SuggestButton conversationId={conversationId} />
      ) : (
        <Text
          variant="caption"
          color={isOffline ? 'secondary' : 'note'}
          className="flex-1 pr-1 text-right"
        >
          {t(isOffline ? 'composer.offline' : 'composer.noteHint')}
        </Text>
      )}
    </View>
  );
}
