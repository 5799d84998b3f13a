import type { Progress } from '../progress';
import type { Role, VolumeUnit } from './columns';
import type { Sheet } from './find-sheet';
import type { Decide } from './questions';
import type { SheetUnits } from './sheet-units';
import type { Amount, Amounts } from '@/features/fill-ups/amounts';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import type { UnitChoice } from '@/lib/units';
import Big from 'big.js';
import { amountsAgree, beforeDiscount, deriveAmount } from '@/features/fill-ups/amounts';
import { t } from '@/lib/i18n';
import { roundMoney } from '@/lib/money';
import { trimmedOrNull } from '@/lib/records/fields';
import { AMOUNTS } from '@/lib/records/fill-up';
import { parseRow } from '@/lib/records/tables';
import { LITRES_PER, unitsOf } from '@/lib/units';
import { isBlank } from '../csv/read-csv';
import { unguardText } from '../csv/text-cells';
import { mapInSteps, stageOf } from '../progress';
import { badCell, inRow, rowError } from '../row-errors';
import { dateOrderOf, dayIn, momentOn, readDateAndTime, readDateCell } from './date-cells';
import { decimalMarksOf } from './decimal-marks';
import { flagsReader } from './flag-cells';
import { moneyRoles, settleNames } from './money-columns';
import { readDigits, splitNumber } from './number-cells';
import { unitsOfSheet } from './sheet-units';

/** A fill-up with where it came from. `timed` is false if its row gave only a day. */
export type Candidate = { fillUp: FillUp; timed: boolean; file: string; row: number };

export type SheetContext = Pick<FillUp, 'carId' | 'createdAt'> & { settings: UnitChoice; format: Format; decide: Decide; newId: () => string };

/** About how much of the work it is to read the dates, which comes first. */
const DATES_SHARE = 0.2;

/** With all three given, litres and total win. A price that agrees with them is kept as written. */
function settle(given: Record<Amount, number | null>): Amounts & { derived: Amount | null } {
  const amounts = { litres: given.litres ?? 0, unitPrice: given.unitPrice ?? 0, totalCost: roundMoney(given.totalCost ?? 0), derived: null as Amount | null };
  // Some logs write 0 for a price they do not know.
  const [empty, alsoEmpty] = AMOUNTS.filter(name => given[name] === null || (name === 'unitPrice' && given[name] === 0));
  const bad = alsoEmpty ? (given.litres === null ? 'litres' : alsoEmpty) : AMOUNTS.find(name => name !== empty && amounts[name] === 0);
  if (bad)
    throw badCell(bad);
  amounts.derived = empty ?? (amountsAgree(amounts) ? null : 'unitPrice');
  if (amounts.derived)
    amounts[amounts.derived] = deriveAmount(amounts.derived, amounts);
  return amounts;
}

/** A sheet's rows as fill-ups, in stored units. Null while a question about it is open. `label` names it in messages. */
export async function readSheetFillUps(found: Sheet, label: string, { settings, format, decide, newId, carId, createdAt }: SheetContext, progress: Progress): Promise<{ candidates: Candidate[]; units: SheetUnits } | null> {
  const sheet = { ...found, columns: settleNames(found, decide) };
  const { columns, header } = sheet;
  const cellOf = (cells: readonly string[], role: Role): string => (columns[role] && cells[columns[role].index]) ?? '';
  const overfull = sheet.rows.find(({ cells }) => cells.length > header.length && !isBlank(cells.slice(header.length)));
  if (overfull)
    throw rowError(label, overfull.number, t('plainCsv.tooManyCells'));

  const rows = await mapInSteps(sheet.rows, ({ number, cells }) => {
    const [text, time] = [cellOf(cells, 'date').trim(), cellOf(cells, 'time').trim()];
    return { number, cells, text, date: time ? readDateAndTime(text, time) : readDateCell(text) };
  }, stageOf(progress, 0, DATES_SHARE));
  const roles = moneyRoles(sheet, decide);
  const marks = decimalMarksOf(sheet, roles.unitPrice, label, decide);
  const order = dateOrderOf(sheet, label, rows, format, decide);
  const readFlags = flagsReader(sheet, decide);
  if (!marks || !order || !readFlags)
    return null;

  const units = unitsOfSheet(sheet, roles, settings);
  const { distance } = unitsOf({ ...settings, distanceUnit: units.distance });
  const litresPerUnit = LITRES_PER[units.volume];
  const priceScale = litresPerUnit / LITRES_PER[units.pricePer];

  function numberIn(cells: readonly string[], role: Role, column: string, volume?: VolumeUnit): number | null {
    const split = splitNumber(cellOf(cells, role));
    const value = split ? readDigits(split.digits, marks![role === 'odometerKm' ? 'odometer' : 'amounts']) : Number.NaN;
    const beside = split?.units;
    const inCents = (column === 'unitPrice' || column === 'totalCost') && units.inCents[column];
    const otherUnit = beside && ((beside.distance ?? units.distance) !== units.distance || (beside.volume ?? volume) !== volume || (beside.cents && !inCents));
    if (Number.isNaN(value) || otherUnit)
      throw badCell(column);
    return value && inCents ? new Big(value).div(100).toNumber() : value;
  }

  const candidates = await mapInSteps(rows, ({ number, cells, text, date }) => inRow(label, number, (): Candidate => {
    const day = date && dayIn(date, order);
    if (!day)
      throw badCell(!date && readDateCell(text) ? 'time' : 'date');
    const reading = numberIn(cells, 'odometerKm', 'odometerKm');
    const price = numberIn(cells, roles.unitPrice, 'unitPrice', units.pricePer);
    const listed = numberIn(cells, 'totalBeforeDiscount', 'totalCost');
    const amounts = settle({
      litres: numberIn(cells, 'litres', 'litres', units.volume) ?? (listed && price ? listed / (price * priceScale) : null),
      unitPrice: price && price * priceScale,
      totalCost: numberIn(cells, roles.totalCost, 'totalCost') ?? listed,
    });
    const pumpPrice = amounts.derived === 'unitPrice' ? price : numberIn(cells, 'priceBeforeDiscount', 'unitPrice', units.pricePer);
    const { isFull, missedPrevious } = readFlags(cells);
    const fillUp = parseRow('fillUps', {
      id: newId(),
      carId,
      createdAt,
      isFull,
      missedPrevious,
      date: momentOn(day, date),
      odometerKm: reading && distance.toStored(reading),
      litres: amounts.litres * litresPerUnit,
      unitPrice: amounts.unitPrice / litresPerUnit,
      totalCost: amounts.totalCost,
      derived: amounts.derived ?? AMOUNTS.find(name => name === cellOf(cells, 'derived')) ?? null,
      priceBeforeDiscount: beforeDiscount(pumpPrice && pumpPrice / LITRES_PER[units.pricePer], amounts.unitPrice / litresPerUnit),
      note: trimmedOrNull(unguardText(cellOf(cells, 'note'))),
    });
    return { fillUp, timed: date.time !== undefined, file: label, row: number };
  }), stageOf(progress, DATES_SHARE, 1));
  return { candidates, units };
}
