import type { PlainFiles } from '../open-files';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import type { SheetRow } from './table-rows';
import type { Car } from '@/lib/records/car';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';

const MAX_CAR_CHOICES = 50;
const UUID = /^[\da-f]{8}-[\da-f-]{27}$/i;

/** One car's rows. `cell` is what their car column says, and `name` is empty if that is only an id. */
type CarRows = { sheets: Sheet[]; cell: string; name: string };

function carOf({ columns }: Sheet, { cells }: SheetRow): string {
  return (columns.car && cells[columns.car.index]?.trim()) ?? '';
}

function plainly(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** Null until the user has said whose rows to take. */
export function rowsOfOneCar({ sheets, carNames }: PlainFiles, stored: readonly Car[], decide: Decide): CarRows | null {
  const spellings = [...new Set(sheets.flatMap(sheet => sheet.rows.map(row => carOf(sheet, row))))];
  const plain = new Map(spellings.map(cell => [cell, plainly(cell)]));
  const cells = uniqBy(spellings, cell => plain.get(cell));
  const nameOf = (cell: string): string => carNames.get(cell) ?? stored.find(car => car.id === cell)?.name ?? (UUID.test(cell) ? '' : cell);
  const [only = '', another] = cells.filter(Boolean);
  if (another === undefined)
    return { sheets, cell: only, name: nameOf(only) };
  if (cells.length > MAX_CAR_CHOICES)
    throw new UserError(t('plainCsv.tooManyCars', { max: MAX_CAR_CHOICES }));
  const cell = decide('car', t('plainCsv.whoseRows'), cells.map((value, index) => ({ value, label: nameOf(value) || (value ? t('plainCsv.numberedCar', { number: index + 1 }) : t('plainCsv.unnamedCar')) })));
  return cell === null ? null : { sheets: sheets.map(sheet => ({ ...sheet, rows: sheet.rows.filter(row => plain.get(carOf(sheet, row)) === plain.get(cell)) })), cell, name: nameOf(cell) };
}

/** An import cannot be undone, so a car is assumed only if the rows name it, or name none and there is just one. */
function obviousCarId({ cell, name }: CarRows, stored: readonly Car[]): string | undefined {
  const [car, another] = stored.filter(other => (cell === '' ? !other.archived : [other.name, other.plate].some(own => own && plainly(own) === plainly(name))));
  return stored.length === 0 ? '' : (stored.find(other => other.id === cell) ?? (another ? undefined : car))?.id;
}

/** The id of the car to add the rows to: empty for a new one, and null until the user has chosen. */
export function targetCarId(rows: CarRows, stored: readonly Car[], decide: Decide): string | null {
  const options = [...stored.map(car => ({ value: car.id, label: car.name })), { value: '', label: t('plainCsv.newCar') }];
  return decide(`into ${rows.cell}`, t('plainCsv.intoCar'), options, obviousCarId(rows, stored));
}
