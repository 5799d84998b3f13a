import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { OdometerScreen } from '@/features/reminders/odometer-screen';

export default function OdometerRoute(): ReactNode {
  return <WithLogbook screen={OdometerScreen} />;
}
