import { MAX_LENGTH } from '@baton/core/limits';
import { countCharacters, isWithinLength } from '@baton/core/text/characters';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

const MIN_DISPLAYED_LENGTH = MAX_LENGTH.messageBody * 0.9;

interface Props {
  text: string;
}

export function LengthCounter({ text }: Props): ReactElement | null {
  const body = text.trim();
  // A text has at most as many characters as code units, so a short one needs no segmentation.
  if (body.length < MIN_DISPLAYED_LENGTH) return null;

  const maxLength = MAX_LENGTH.messageBody;
  const isTooLong = !isWithinLength(body, maxLength);
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'error' : 'secondary'}
      className="px-1 pt-1"
    >
      {t(isTooLong ? 'composer.tooLong' : 'composer.length', {
        length: countCharacters(body),
        maxLength,
      })}
    </Text>
  );
}
