import type { UseQueryResult } from '@tanstack/react-query';
import type { Logbook } from './database/logbook';
import type { Change } from './database/repository';
import type { Car } from './records/car';
import { notifyManager, QueryClient, useQuery } from '@tanstack/react-query';
import { getRepository } from './database/connection';

// The default, a timer, lets a frame with the old figures through after a save.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // The data is local and changes only through announced writes: never wait for a network, never go stale.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false, structuralSharing: false },
  },
});

/** Anything cached under `queryKeys.car(carId)` is refreshed when that car's records change. */
export const queryKeys = {
  cars: ['cars'] as const,
  car: (carId: string, ...detail: string[]): string[] => ['car', carId, ...detail],
};

export function refreshQueries({ carIds, tables }: Change): void {
  const keys = carIds === 'all' ? [['car']] : Array.from(carIds, id => queryKeys.car(id));
  for (const queryKey of tables.has('cars') ? [queryKeys.cars, ...keys] : keys)
    void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}

export function useCars(): UseQueryResult<Car[]> {
  return useQuery({ queryKey: queryKeys.cars, queryFn: async () => (await getRepository()).list('cars') });
}

export function logbookQuery(carId: string): { queryKey: string[]; queryFn: () => Promise<Logbook | null> } {
  return { queryKey: queryKeys.car(carId, 'logbook'), queryFn: async () => (await getRepository()).logbook(carId) };
}

/** The data is null if there is no such car. */
export function useLogbook(carId: string): UseQueryResult<Logbook | null> {
  return useQuery(logbookQuery(carId));
}
