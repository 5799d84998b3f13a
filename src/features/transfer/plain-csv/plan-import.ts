import type { PlainFiles } from '../open-files';
import type { Progress } from '../progress';
import type { Decide, Question } from './questions';
import type { SheetUnits } from './sheet-units';
import type { Repository } from '@/lib/database/repository';
import type { Car } from '@/lib/records/car';
import type { FillUp } from '@/lib/records/fill-up';
import type { Settings } from '@/lib/records/settings';
import { silenceReachedDistances } from '@/features/reminders/imported-alerts';
import { now } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import { createFormat } from '@/lib/format';
import { t } from '@/lib/i18n';
import { parseRow } from '@/lib/records/tables';
import { stageOf } from '../progress';
import { rowsOfOneCar, targetCarId } from './car-choice';
import { fitIn } from './fit-in';
import { askAboutGaps } from './long-gaps';
import { readSheetFillUps } from './sheet-fill-ups';

/** What an import would write. `car` is stored already unless `isNewCar`. */
export type ImportPlan = {
  car: Car;
  isNewCar: boolean;
  fillUps: FillUp[];
  /** The car's fill-ups afterwards, oldest first. */
  history: FillUp[];
  /** Stored fill-ups to mark as following a missed one. */
  afterGaps: FillUp[];
  /** Whether to drop the car's starting odometer. */
  startHere: boolean;
  alreadyPresent: number;
  units: SheetUnits[];
};

/** There is no plan while a question is open, or if the files are refused with `problem`. */
export type Planning = { questions: Question[]; plan?: ImportPlan; problem?: string };

export type StoredCars = { cars: readonly Car[]; fillUpsOf: (carId: string) => Promise<readonly FillUp[]> };

export type ImportTarget = {
  /** Left out, the rows go into a new car. */
  stored?: StoredCars;
  settings: Settings;
  answers: Readonly<Record<string, string>>;
  newId: () => string;
};

async function makePlan(files: PlainFiles, { stored, settings, newId }: ImportTarget, decide: Decide, progress?: Progress): Promise<ImportPlan | undefined> {
  const cars = stored?.cars ?? [];
  const chosen = rowsOfOneCar(files, cars, decide);
  const carId = chosen && targetCarId(chosen, cars, decide);
  if (!chosen || carId === null)
    return;
  const [createdAt, format] = [now(), createFormat(settings)];
  const car = cars.find(({ id }) => id === carId) ?? parseRow('cars', { id: newId(), name: chosen.name.slice(0, 60) || t('plainCsv.newCarName'), fuelType: 'petrol', createdAt, updatedAt: createdAt });
  const context = { settings, format, decide, newId, carId: car.id, createdAt };
  const { length } = chosen.sheets;
  const read = [];
  for (const [index, sheet] of chosen.sheets.entries())
    read.push(await readSheetFillUps(sheet, length > 1 ? sheet.name : t('plainCsv.tableName'), context, stageOf(progress, index / length, (index + 1) / length)));
  if (!read.every(result => result !== null))
    return;
  const candidates = read.flatMap(result => result.candidates);
  const { fillUps, history } = fitIn(await stored?.fillUpsOf(car.id) ?? [], candidates, format);
  const added = new Set(fillUps);
  const { missed, startHere } = askAboutGaps(car, history, added, format, decide);
  const marked = (fillUp: FillUp): FillUp => (missed.has(fillUp) ? { ...fillUp, missedPrevious: true } : fillUp);
  return {
    car,
    isNewCar: carId === '',
    fillUps: fillUps.map(marked),
    history: history.map(marked),
    afterGaps: [...missed].filter(fillUp => !added.has(fillUp)),
    startHere,
    alreadyPresent: candidates.length - fillUps.length,
    units: read.map(result => result.units),
  };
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
    const plan = await makePlan(files, target, decide, progress);
    return questions.some(({ answer }) => answer === null) ? { questions } : { questions, plan };
  }
  catch (error) {
    if (!(error instanceof UserError))
      throw error;
    return { questions, problem: error.message };
  }
}

export function writeImport(repository: Repository, { car, isNewCar, fillUps, afterGaps, startHere }: ImportPlan): Promise<void> {
  return repository.transaction(async (tx) => {
    if (isNewCar)
      await tx.insert('cars', car);
    if (startHere)
      await tx.update('cars', car.id, { initialOdometerKm: null });
    for (const { id } of afterGaps)
      await tx.update('fillUps', id, { missedPrevious: true });
    await tx.insertMany('fillUps', fillUps);
    await silenceReachedDistances(tx);
  });
}
