import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { copyText } from '../../lib/clipboard';
import { getDependencies } from '../../lib/dependencies';
import { Button } from '../ui/Button';
import { SettingsCard } from '../ui/SettingsCard';
import { Text } from '../ui/Text';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface Props {
  widgetKey: string;
}

export function WidgetSnippetCard({ widgetKey }: Props): ReactElement {
  const { widgetScriptUrl } = getDependencies();
  const snippet = `<script src="${widgetScriptUrl}" data-widget-key="${widgetKey}" async></script>`;

  function handleCopy(): void {
    void copyText(snippet, {
      successText: t('workspace.widget.copied'),
      failureText: t('workspace.widget.copyError'),
    });
  }

  return (
    <SettingsCard title={t('workspace.widget.title')} footer={t('workspace.widget.hint')}>
      <View className="gap-3 p-4">
        <View className="rounded-xl bg-field p-3">
          <Text selectable variant="caption" style={MONOSPACE_STYLE}>
            {snippet}
          </Text>
        </View>
        <Button
          variant="tinted"
          size="compact"
          icon="copy-outline"
          label={t('workspace.widget.copy')}
          onPress={handleCopy}
        />
      </View>
    </SettingsCard>
  );
}
