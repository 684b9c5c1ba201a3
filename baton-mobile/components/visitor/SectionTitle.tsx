import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

interface Props {
  title: string;
}

export function SectionTitle({ title }: Props): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="chip" className="pb-1 pt-6">
      {title}
    </Text>
  );
}
