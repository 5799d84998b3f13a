import type { Repository } from '@/lib/database/repository';
import { useEffect } from 'react';
import { listenToAlerts } from '@/lib/device/notifications';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';
import { onForeground } from '@/lib/use-today';
import { keepAlertsInStep, syncAlerts } from './sync-alerts';

/** Keeps alerts scheduled, and opens a car's reminders when one is tapped. */
export function useAlertService(repository: Repository): void {
  useEffect(() => {
    const stops = [
      listenToAlerts(carId => void repository.get('cars', carId).then(car => car && goTo(routes.reminders(car.id)))),
      keepAlertsInStep(repository),
      onForeground(() => void syncAlerts(repository)),
    ];
    return () => stops.forEach(stop => stop());
  }, [repository]);
}
