import { t } from 'i18next';
import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useThemeColors } from '../../hooks/useThemeColors';

// Safari ends the composition before it dispatches the Enter that confirms it, with this key code.
const IME_KEY_CODE = 229;

interface Props {
  ref: Ref<TextInput>;
  editor: DraftEditor;
  disabled: boolean;
  onSubmit: () => void;
}

function isSubmitKey({ key, shiftKey, isComposing, keyCode }: Partial<KeyboardEvent>): boolean {
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

export function ComposerInput({ ref, editor, disabled, onSubmit }: Props): ReactElement {
  const colors = useThemeColors();
  const label = t(`composer.placeholder.${editor.kind}`);
  const colorClass =
    editor.kind === 'note' ? 'bg-surface focus:border-note' : 'bg-field focus:border-accent';

  // On a phone the return key inserts a line break.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (Platform.OS !== 'web' || disabled || !isSubmitKey(event.nativeEvent)) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-disabled={disabled}
      readOnly={disabled}
      multiline
      placeholder={label}
      placeholderTextColor={colors.secondary}
      value={editor.text}
      selection={editor.selection}
      className={`max-h-[120px] min-h-11 min-w-0 flex-1 rounded-xl border border-line px-3 py-2.5 font-regular text-label text-primary web:outline-none web:[field-sizing:content] ${colorClass} ${disabled ? 'opacity-60' : 'opacity-100'}`}
      onChangeText={editor.setText}
      onSelectionChange={({ nativeEvent }) => editor.setCaretIndex(nativeEvent.selection.end)}
      onKeyPress={handleKeyPress}
    />
  );
}
