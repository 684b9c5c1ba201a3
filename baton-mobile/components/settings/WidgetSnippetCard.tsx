import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { getDependencies } from '../../lib/dependencies';
import { showToast } from '../../lib/toast';
import { Button } from '../ui/Button';
import { SettingsCard } from '../ui/SettingsCard';
import { Text } from '../ui/Text';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface Props {
  widgetKey: string;
}

export function WidgetSnippetCard({ widgetKey }: Props): ReactElement {
  const { t } = useTranslation();
  const { widgetScriptUrl } = getDependencies();
  const snippet = `<script src="${widgetScriptUrl}" data-widget-key="${widgetKey}" async></script>`;

  async function copySnippet(): Promise<void> {
    const isCopied = await setStringAsync(snippet).catch(() => false);
    if (isCopied) showToast(t('workspace.widget.copied'));
    else showToast(t('workspace.widget.copyError'), 'error');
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
          onPress={() => void copySnippet()}
        />
      </View>
    </SettingsCard>
  );
}
