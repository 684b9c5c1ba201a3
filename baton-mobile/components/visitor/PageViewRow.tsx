import type { PageView } from '@baton/core/models/visitor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLink } from '../../lib/links';
import { formatDateTime, formatUrl, isWebUrl } from '../../utils/visitor';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  pageView: PageView;
}

export function PageViewRow({ pageView: { url, title, viewed_at } }: Props): ReactElement {
  return (
    <Touchable
      role="link"
      className="min-h-11 gap-0.5 border-hairline border-b-hair py-2"
      disabled={!isWebUrl(url)}
      onPress={() => openLink(url)}
    >
      {/* The time shares the line of a short title and wraps below a long one. */}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text numberOfLines={2} className="max-w-full">
          {title ?? formatUrl(url)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDateTime(viewed_at)}
        </Text>
      </View>
      <Text variant="chip" weight="regular" color="accent" numberOfLines={1} ellipsizeMode="middle">
        {formatUrl(url)}
      </Text>
    </Touchable>
  );
}
