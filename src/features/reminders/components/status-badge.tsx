import type { ReactNode } from 'react';
import type { Status } from '../standing';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';

export const STATUS_COLORS = { overdue: 'overdue', due: 'due', upcoming: 'ink', done: 'good' } as const;

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Badge color={STATUS_COLORS[status]} label={t(`reminders.status.${status}`)} />;
}
