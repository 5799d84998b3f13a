import type { ReactNode } from 'react';
import { WithRecord } from '@/components/with-logbook';
import { ExtraFormScreen } from '@/features/extras/extra-form-screen';

export default function ExtraFormRoute(): ReactNode {
  return <WithRecord list="extras" screen={ExtraFormScreen} />;
}
