import type { SearchHit } from '@baton/core/commands/team';
import { Fragment, type ReactElement } from 'react';
import { Text } from '../ui/Text';

type Props = Pick<SearchHit, 'snippet' | 'highlights'>;

/** Inline content for an enclosing `Text`. */
export function HighlightedText({ snippet, highlights }: Props): ReactElement {
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {snippet.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text weight="semibold" color="accent" className="bg-accent-tint">
            {snippet.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {snippet.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}
