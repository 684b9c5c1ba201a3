import type { Mode } from '@baton/core/models/conversation';
import type { Member } from '@baton/core/models/member';
import { t } from 'i18next';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsOffline } from '../../hooks/useIsOffline';
import { canSendText, useSendDraft } from '../../hooks/useSendDraft';
import { IconButton } from '../ui/IconButton';
import { BarTextScope } from '../ui/Text';
import { ComposerInput } from './ComposerInput';
import { ComposerToolbar } from './ComposerToolbar';
import { LengthCounter } from './LengthCounter';
import { MentionSuggestions } from './MentionSuggestions';
import { SendDialog } from './SendDialog';

interface Props {
  conversationId: string;
  mode: Mode;
  onSend: () => void;
}

export function Composer({ conversationId, mode, onSend }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const inputRef = useRef<TextInput>(null);
  const editor = useDraftEditor(conversationId);
  const sender = useSendDraft(conversationId, mode, onSend);

  function handleMention(member: Member): void {
    inputRef.current?.focus();
    editor.mentionMember(member);
  }

  function handleSubmit(): void {
    inputRef.current?.focus();
    sender.submitDraft();
  }

  return (
    <View
      className={`shrink border-hairline border-t-hair ${editor.kind === 'note' ? 'bg-note-tint' : 'bg-surface'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {!isOffline && (
        <MentionSuggestions members={editor.suggestedMembers} onSelect={handleMention} />
      )}
      <BarTextScope>
        <View className="px-3 pb-2">
          <ComposerToolbar
            conversationId={conversationId}
            kind={editor.kind}
            onKindChange={editor.setKind}
          />
          <View className="flex-row items-end gap-2">
            <ComposerInput
              ref={inputRef}
              editor={editor}
              disabled={isOffline}
              onSubmit={handleSubmit}
            />
            <IconButton
              variant="filled"
              icon="arrow-up"
              label={t('composer.send')}
              disabled={isOffline || !canSendText(editor.text)}
              onPress={handleSubmit}
            />
          </View>
          <LengthCounter text={editor.text} />
        </View>
      </BarTextScope>
      <SendDialog conversationId={conversationId} sender={sender} />
    </View>
  );
}
