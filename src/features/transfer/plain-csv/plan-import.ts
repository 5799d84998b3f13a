import type { PlainFiles } from '../open-files';
import type { Progress } from '../progress';
import type { Sheet, SheetRow } from './find-sheet';
import type { Decide, Question } from './questions';
import type { SheetUnits } from './sheet-units';
import type { Repository } from '@/lib/database/repository';
import type { Car } from '@/lib/records/car';
import type { FillUp } from '@/lib/records/fill-up';
import type { Settings } from '@/lib/records/settings';
import { uniqBy } from 'es-toolkit/array';
import { silenceReachedDistances } from '@/features/reminders/imported-alerts';
import { now } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import { createFormat } from '@/lib/format';
import { t } from '@/lib/i18n';
import { parseRow } from '@/lib/records/tables';
import { stageOf } from '../progress';
import { fitIn } from './fit-in';
import { readSheetFillUps } from './sheet-fill-ups';

const MAX_CAR_CHOICES = 50;

/** What an import would write. `car` is stored already unless `isNewCar`. */
export type ImportPlan = { car: Car; isNewCar: boolean; fillUps: FillUp[]; alreadyPresent: number; units: SheetUnits[] };

/** There is no plan while a question is open, or if the files are refused with `problem`. */
export type Planning = { questions: Question[]; plan?: ImportPlan; problem?: string };

export type ImportTarget = {
  /** Null for a new car. */
  logbook: { car: Car; fillUps: readonly FillUp[] } | null;
  settings: Settings;
  answers: Readonly<Record<string, string>>;
  newId: () => string;
};

function carOf({ columns }: Sheet, { cells }: SheetRow): string {
  return (columns.car && cells[columns.car.index]?.trim()) ?? '';
}

/** Narrows the sheets to one car's rows. Null until the user has said whose. */
function oneCar({ sheets, carNames }: PlainFiles, decide: Decide): { sheets: Sheet[]; name: string } | null {
  const spellings = [...new Set(sheets.flatMap(sheet => sheet.rows.map(row => carOf(sheet, row))))];
  const plain = new Map(spellings.map(car => [car, car.normalize('NFKC').toLowerCase()]));
  const cars = uniqBy(spellings, car => plain.get(car));
  const nameOf = (car: string): string => carNames.get(car) ?? car;
  if (cars.filter(Boolean).length < 2)
    return { sheets, name: nameOf(cars.find(Boolean) ?? '') };
  if (cars.length > MAX_CAR_CHOICES)
    throw new UserError(t('plainCsv.tooManyCars', { max: MAX_CAR_CHOICES }));
  const chosen = decide('car', t('plainCsv.whoseRows'), cars.map(car => ({ value: car, label: nameOf(car) || t('plainCsv.unnamedCar') })));
  return chosen === null ? null : { sheets: sheets.map(sheet => ({ ...sheet, rows: sheet.rows.filter(row => plain.get(carOf(sheet, row)) === plain.get(chosen)) })), name: nameOf(chosen) };
}

async function makePlan(files: PlainFiles, { logbook, settings, newId }: ImportTarget, decide: Decide, progress?: Progress): Promise<ImportPlan | undefined> {
  const chosen = oneCar(files, decide);
  if (!chosen)
    return;
  const [createdAt, format] = [now(), createFormat(settings)];
  const car = logbook?.car ?? parseRow('cars', { id: newId(), name: chosen.name.slice(0, 60) || t('plainCsv.newCarName'), fuelType: 'petrol', createdAt, updatedAt: createdAt });
  const context = { settings, format, decide, newId, carId: car.id, createdAt };
  const { length } = chosen.sheets;
  const read = [];
  for (const [index, sheet] of chosen.sheets.entries())
    read.push(await readSheetFillUps(sheet, length > 1 ? sheet.name : t('plainCsv.tableName'), context, stageOf(progress, index / length, (index + 1) / length)));
  if (!read.every(result => result !== null))
    return;
  const candidates = read.flatMap(result => result.candidates);
  const fillUps = fitIn(logbook?.fillUps ?? [], candidates, format);
  return { car, isNewCar: !logbook, fillUps, alreadyPresent: candidates.length - fillUps.length, units: read.map(result => result.units) };
}

/** Works out what importing plain CSVs would do, without writing. */
export async function planImport(files: PlainFiles, target: ImportTarget, progress?: Progress): Promise<Planning> {
  const questions: Question[] = [];
  const decide: Decide = (id, prompt, options, fallback) => {
    const answer = options.find(option => option.value === target.answers[id])?.value ?? fallback ?? null;
    questions.push({ id, prompt, options, answer });
    return answer;
  };
  try {
    return { questions, plan: await makePlan(files, target, decide, progress) };
  }
  catch (error) {
    if (!(error instanceof UserError))
      throw error;
    return { questions, problem: error.message };
  }
}

export function writeImport(repository: Repository, { car, isNewCar, fillUps }: ImportPlan): Promise<void> {
  return repository.transaction(async (tx) => {
    if (isNewCar)
      await tx.insert('cars', car);
    await tx.insertMany('fillUps', fillUps);
    await silenceReachedDistances(tx);
  });
}
