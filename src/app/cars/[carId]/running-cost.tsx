import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { RunningCostScreen } from '@/features/running-cost/running-cost-screen';

export default function RunningCostRoute(): ReactNode {
  return <WithLogbook screen={RunningCostScreen} />;
}
