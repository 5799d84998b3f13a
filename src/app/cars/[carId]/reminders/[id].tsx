import type { ReactNode } from 'react';
import { WithRecord } from '@/components/with-logbook';
import { ReminderFormScreen } from '@/features/reminders/reminder-form-screen';

export default function ReminderFormRoute(): ReactNode {
  return <WithRecord list="reminders" screen={ReminderFormScreen} />;
}
