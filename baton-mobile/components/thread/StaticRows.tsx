import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { takeLastScreenful } from '../../utils/screenful';
import type { ThreadRow } from '../../utils/thread-rows';
import { MessageListRow } from './MessageListRow';

/** The combined minimum height of the header, the action bar and the composer. */
const MIN_BARS_HEIGHT = 270;

interface Props {
  conversationId: string;
  rows: ThreadRow[];
  footer: ReactElement;
}

/** The end of a thread as a bottom-aligned column, which needs no measuring or scrolling. */
export function StaticRows({ conversationId, rows, footer }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="pointer-events-none absolute inset-0 justify-end overflow-hidden">
      {takeLastScreenful(rows, height - MIN_BARS_HEIGHT).map((row) => (
        <MessageListRow key={row.key} conversationId={conversationId} row={row} />
      ))}
      {footer}
    </View>
  );
}
