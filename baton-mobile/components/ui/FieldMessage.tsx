import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

interface Props {
  id?: string;
  error?: string;
  hint?: string;
}

/** The line below a form control: its error if it has one, otherwise its hint. */
export function FieldMessage({ id, error, hint }: Props): ReactElement | null {
  useAnnouncement(error);

  if (!error && !hint) return null;
  return (
    <Text
      id={id}
      role={error ? 'alert' : undefined}
      variant="chip"
      weight="regular"
      color={error ? 'error' : 'secondary'}
    >
      {error || hint}
    </Text>
  );
}
