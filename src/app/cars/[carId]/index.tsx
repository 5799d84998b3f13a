import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';

export default function DashboardRoute(): ReactNode {
  return <WithLogbook screen={DashboardScreen} />;
}
