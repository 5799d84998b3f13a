import type { ComponentType, ReactNode } from 'react';
import type { Logbook } from '@/lib/database/logbook';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useLogbook } from '@/lib/queries';
import { NEW } from '@/lib/routes';
import { FailureScreen, GoneScreen } from './notice-screens';

export type LogbookProps = { logbook: Logbook };

/** Shows `screen` for the car named in the address. */
export function WithLogbook({ screen: CarScreen }: { screen: ComponentType<LogbookProps> }): ReactNode {
  const { carId } = useLocalSearchParams<{ carId: string }>();
  const { data: logbook, error, refetch } = useLogbook(carId);
  if (error)
    return <FailureScreen error={error} onRetry={() => void refetch()} />;
  if (logbook === undefined)
    return null;
  return logbook ? <CarScreen key={carId} logbook={logbook} /> : <GoneScreen />;
}

/**
 * The record named in the address: null for a new one, undefined if there is no such record.
 * It stays as it was when the screen opened, so a form outlives its own save or delete.
 */
export function useOpenedRecord<T extends { id: string }>(records: readonly T[]): T | null | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [record] = useState(() => (id === NEW ? null : records.find(other => other.id === id)));
  return record;
}
