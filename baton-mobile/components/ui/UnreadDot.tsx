import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
}

export function UnreadDot({ label }: Props): ReactElement {
  return <View role="img" aria-label={label} className="h-2.5 w-2.5 rounded-full bg-accent" />;
}
