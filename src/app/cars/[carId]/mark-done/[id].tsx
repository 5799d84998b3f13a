import type { ReactNode } from 'react';
import { WithRecord } from '@/components/with-logbook';
import { MarkDoneScreen } from '@/features/maintenance/mark-done-screen';

export default function MarkDoneRoute(): ReactNode {
  return <WithRecord list="reminders" screen={MarkDoneScreen} />;
}
