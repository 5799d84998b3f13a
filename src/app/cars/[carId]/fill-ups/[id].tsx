import type { ReactNode } from 'react';
import { WithRecord } from '@/components/with-logbook';
import { FillUpFormScreen } from '@/features/fill-ups/fill-up-form-screen';

export default function FillUpFormRoute(): ReactNode {
  return <WithRecord list="fillUps" screen={FillUpFormScreen} />;
}
