import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

interface Props {
  id?: string;
  error?: string;
  hint?: string;
}

/** The line below a form control: its error if it has one, otherwise its hint. */
export function FieldMessage({ id, error, hint }: Props): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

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
