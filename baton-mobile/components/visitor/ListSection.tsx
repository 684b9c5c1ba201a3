import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { SectionTitle } from './SectionTitle';

const COLLAPSED_ROW_COUNT = 5;

interface Props {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

/** Shows the first `COLLAPSED_ROW_COUNT` rows until the user expands the section. */
export function ListSection({ title, emptyMessage, children: rows }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;

  return (
    <>
      <SectionTitle title={title} />
      {rows.length === 0 && (
        <Text color="secondary" className="py-2">
          {emptyMessage}
        </Text>
      )}
      {visibleRows}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="compact"
          label={t('visitor.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
