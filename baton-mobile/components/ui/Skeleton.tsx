import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  rowCount?: number;
  /** Omits the avatars and the gutter, for rows of text inside a padded parent. */
  isTextOnly?: boolean;
}

/** Placeholder rows for a list's first load. */
export function Skeleton({ rowCount = 6, isTextOnly }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className={`h-[76px] flex-row items-center gap-3 ${isTextOnly ? 'px-0' : 'px-4'}`}
          style={{ opacity: 1 - index / (rowCount + 1) }}
        >
          {!isTextOnly && <View className="h-[52px] w-[52px] rounded-[20px] bg-hairline" />}
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-2/5 rounded-full bg-hairline" />
            <View className="h-3 w-4/5 rounded-full bg-hairline" />
          </View>
        </View>
      ))}
    </View>
  );
}
