import type { Status } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const STATUS_TONES = { new: 'accent', active: 'success', resolved: 'neutral' } as const;

interface Props {
  status: Status;
}

export function StatusBadge({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`conversation.status.${status}`)} />;
}
