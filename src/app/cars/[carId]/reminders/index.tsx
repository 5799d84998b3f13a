import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { RemindersScreen } from '@/features/reminders/reminders-screen';

export default function RemindersRoute(): ReactNode {
  return <WithLogbook screen={RemindersScreen} />;
}
