import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { ServiceHistoryScreen } from '@/features/maintenance/service-history-screen';

export default function ServiceHistoryRoute(): ReactNode {
  return <WithLogbook screen={ServiceHistoryScreen} />;
}
