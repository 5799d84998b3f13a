import type { Role } from './columns';
import type { Sheet } from './find-sheet';
import type { DecimalMark } from './number-cells';
import type { Decide } from './questions';
import { t } from '@/lib/i18n';
import { readsBothWays } from '@/lib/numbers';
import { rowError } from '../row-errors';
import { FORMS, readDigits, splitNumber } from './number-cells';

const NUMBER_ROLES = ['odometerKm', 'litres', 'unitPrice', 'totalCost', 'price'] as const;
const OTHER = { '.': ',', ',': '.' } as const;

/** The two differ only if the user says so. */
type DecimalMarks = Record<'odometer' | 'amounts', DecimalMark>;

type Sighting = { row: number; text: string; mark: DecimalMark };

/** The first number that proves each decimal mark, and the first of each kind that reads both ways. */
type Sightings = { proof: Partial<Record<DecimalMark, Sighting>>; unclear: Partial<Record<'odometer' | 'price' | 'total', Sighting>> };

function sightingsIn({ columns, rows }: Sheet, priceRole: Role): Sightings {
  const { proof, unclear }: Sightings = { proof: {}, unclear: {} };
  for (const role of NUMBER_ROLES) {
    const index = columns[role]?.index;
    for (const { number, cells } of index === undefined ? [] : rows) {
      const text = splitNumber(cells[index!] ?? '')?.digits ?? '';
      const mark = /[.,]/.exec(text)?.[0] as DecimalMark | undefined;
      if (!mark)
        continue;
      const [dot, comma] = [FORMS['.'].test(text), FORMS[','].test(text)];
      // No tank takes a thousand litres, so there a lone mark is the decimal one.
      if (dot && comma && role !== 'litres')
        unclear[role === 'odometerKm' ? 'odometer' : (role === priceRole ? 'price' : 'total')] ??= { row: number, text, mark };
      else if (dot || comma)
        proof[dot && comma ? mark : (dot ? '.' : ',')] ??= { row: number, text, mark };
    }
  }
  return { proof, unclear };
}

function throughout(mark: DecimalMark | null): DecimalMarks | null {
  return mark && { odometer: mark, amounts: mark };
}

/** Settled once for the whole file: by what its numbers prove, else by what is all but certain, else by the user. */
export function decimalMarksOf(sheet: Sheet, priceRole: Role, label: string, decide: Decide): DecimalMarks | null {
  const { name, header, delimiter, columns, rows } = sheet;
  const { proof, unclear } = sightingsIn(sheet, priceRole);
  const proven = proof['.'] ? '.' : proof[','] && ',';
  const ownExport = header.includes('odometerKm') && header.includes('carId') && delimiter === ',';
  const grouped = ownExport ? undefined : unclear.odometer;
  // Readings that all look like 10.500 are thousands: nobody logs a whole history within 1,000 km, to the metre.
  if (grouped && rows.every(({ cells }) => readsBothWays(splitNumber(cells[columns.odometerKm!.index] ?? '')?.digits ?? '')))
    proof[OTHER[grouped.mark]] ??= grouped;
  const [first, second] = Object.values(proof).sort((a, b) => a.row - b.row);
  if (first && second)
    throw rowError(label, second.row, t('plainCsv.mixedMarks', { value: second.text, other: first.text, row: first.row }));
  if (proven)
    return throughout(proven);

  function askAbout({ row, text }: Sighting, likely?: DecimalMark): DecimalMark | null {
    const options = (['.', ','] as const).map(mark => ({ value: mark, label: String(readDigits(text, mark)) }));
    return decide(`mark ${name}`, rowError(label, row, t('plainCsv.whichMark', { value: text })).message, options, likely);
  }

  if (grouped) {
    // People do type 50.600 km beside a price of 3.459, and reading both alike would make the fuel a thousand times dearer.
    const amounts = unclear.price?.mark === grouped.mark && !unclear.total ? askAbout(unclear.price) : OTHER[grouped.mark];
    return amounts && { odometer: OTHER[grouped.mark], amounts };
  }
  const money = unclear.total ?? unclear.price;
  if (!money || ownExport || (delimiter === ',' && money.mark === '.'))
    return throughout('.');
  // Prices have three decimals in most places, and the forms read them so too. A total gives no such lead.
  return throughout(askAbout(money, unclear.total ? undefined : money.mark));
}
