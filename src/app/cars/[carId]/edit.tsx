import type { ReactNode } from 'react';
import { WithLogbook } from '@/components/with-logbook';
import { CarFormScreen } from '@/features/cars/car-form-screen';

export default function EditCarRoute(): ReactNode {
  return <WithLogbook screen={CarFormScreen} />;
}
