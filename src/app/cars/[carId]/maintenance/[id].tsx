import type { ReactNode } from 'react';
import { WithRecord } from '@/components/with-logbook';
import { MaintenanceFormScreen } from '@/features/maintenance/maintenance-form-screen';

export default function MaintenanceFormRoute(): ReactNode {
  return <WithRecord list="maintenance" screen={MaintenanceFormScreen} />;
}
