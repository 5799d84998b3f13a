import type { ComponentType, ReactNode } from 'react';
import type { Logbook } from '@/lib/database/logbook';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useLogbook } from '@/lib/queries';
import { NEW } from '@/lib/routes';
import { FailureScreen, GoneScreen } from './notice-screens';

export type LogbookProps = { logbook: Logbook };

/** `saved` is null for a new record. */
export type RecordProps<T> = LogbookProps & { saved: T | null };

type List = Exclude<keyof Logbook, 'car'>;
type WithRecordProps<L extends List> = { list: L; screen: ComponentType<RecordProps<Logbook[L][number]>> };

function useCarScreen(render: (logbook: Logbook) => ReactNode): ReactNode {
  const { carId } = useLocalSearchParams<{ carId: string }>();
  const { data: logbook, error, refetch } = useLogbook(carId);
  if (error)
    return <FailureScreen error={error} onRetry={() => void refetch()} />;
  if (logbook === undefined)
    return null;
  return logbook ? render(logbook) : <GoneScreen />;
}

/** Shows `screen` for the car named in the address. */
export function WithLogbook({ screen: CarScreen }: { screen: ComponentType<LogbookProps> }): ReactNode {
  return useCarScreen(logbook => <CarScreen key={logbook.car.id} logbook={logbook} />);
}

function OpenedRecord<L extends List>({ list, screen: RecordScreen, logbook, id }: WithRecordProps<L> & LogbookProps & { id: string }): ReactNode {
  // The record stays as it was when the screen opened, so that a form outlives its own delete.
  const [saved] = useState(() => (id === NEW ? null : logbook[list].find(record => record.id === id)));
  return saved === undefined ? <GoneScreen /> : <RecordScreen logbook={logbook} saved={saved} />;
}

/** Shows `screen` for the car and the record named in the address. */
export function WithRecord<L extends List>(props: WithRecordProps<L>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCarScreen(logbook => <OpenedRecord key={`${logbook.car.id} ${id}`} {...props} logbook={logbook} id={id} />);
}
