import type { Status } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';

const STATUS_TONES = { new: 'accent', active: 'success', resolved: 'neutral' } as const;

interface Props {
  status: Status;
}

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge tone={STATUS_TONES[status]} label={t(`conversation.status.${status}`)} />;
}
