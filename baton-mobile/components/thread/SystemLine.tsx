import type { ReactElement } from 'react';
import { formatClockTime } from '../../utils/message-time';
import type { SystemRow } from '../../utils/thread-rows';
import { Text } from '../ui/Text';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  row: SystemRow;
}

export function SystemLine({ row }: Props): ReactElement {
  const timeLabel = formatClockTime(row.time).replace(/ /g, NO_BREAK_SPACE);
  return (
    <Text
      role="note"
      variant="caption"
      color={row.isEscalation ? 'note' : 'secondary'}
      className="px-4 py-0.5 text-center"
    >
      <Text weight={row.isEscalation ? 'semibold' : 'medium'}>{row.text}</Text>
      {`${NO_BREAK_SPACE}· ${timeLabel}`}
    </Text>
  );
}
