/** The id that stands for a record not yet saved. */
export const NEW = 'new';

function inCar(carId: string, ...parts: string[]): string {
  return ['/cars', ...[carId, ...parts].map(encodeURIComponent)].join('/');
}

/** Every address in the app. Features reach each other through these, not through imports. */
export const routes = {
  garage: '/',
  settings: '/settings',
  currency: '/currency',
  exportCsv: '/transfer/export',
  backup: '/transfer/backup',
  import: '/transfer/import',
  newCar: '/cars/new',
  dashboard: (carId: string): string => inCar(carId),
  editCar: (carId: string): string => inCar(carId, 'edit'),
  runningCost: (carId: string): string => inCar(carId, 'running-cost'),
  serviceHistory: (carId: string): string => inCar(carId, 'service-history'),
  reminders: (carId: string): string => inCar(carId, 'reminders'),
  odometer: (carId: string): string => inCar(carId, 'odometer'),
  fillUp: (carId: string, id = NEW): string => inCar(carId, 'fill-ups', id),
  maintenance: (carId: string, id = NEW): string => inCar(carId, 'maintenance', id),
  extra: (carId: string, id = NEW): string => inCar(carId, 'extras', id),
  reminder: (carId: string, id = NEW): string => inCar(carId, 'reminders', id),
  markDone: (carId: string, reminderId: string): string => inCar(carId, 'mark-done', reminderId),
};
