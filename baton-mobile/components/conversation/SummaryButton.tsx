import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSummary } from '../../hooks/useSummary';
import { parseSummary } from '../../utils/summary';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  conversationId: string;
}

export function SummaryButton({ conversationId }: Props): ReactElement {
  const isOffline = useIsOffline();
  const { data: summary, isPending, isSuccess, mutate, reset } = useSummary(conversationId);
  const title = t('conversation.summary.title');

  return (
    <>
      <Touchable
        className="min-h-11 max-w-[50%] flex-row items-center gap-1.5 pl-2 pr-4"
        isBusy={isPending}
        disabled={isOffline}
        onPress={() => mutate()}
      >
        <Icon name="sparkles-outline" size={16} color="ai" />
        <Text variant="chip" color="ai" className="shrink">
          {title}
        </Text>
      </Touchable>
      <Sheet isOpen={isPending || isSuccess} title={title} onClose={reset}>
        <View
          aria-live="polite"
          className="min-h-44 justify-center gap-3 rounded-2xl bg-ai-tint p-4"
        >
          {isSuccess ? <SummaryLines summary={summary} /> : <Spinner color="ai" />}
        </View>
        <Text variant="caption" color="secondary" className="pt-3">
          {t('conversation.summary.footer')}
        </Text>
      </Sheet>
    </>
  );
}

function SummaryLines({ summary }: { summary: string }): ReactElement[] {
  return parseSummary(summary).map(({ label, text }, index) => (
    <View key={index} className="gap-0.5">
      {label !== null && (
        <Text variant="chip" color="ai">
          {label}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  ));
}
