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
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={2} className="flex-1">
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
