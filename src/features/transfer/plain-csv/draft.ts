import type { Line } from '../components/summary-card';
import type { PlainFiles } from '../open-files';
import type { Progress } from '../progress';
import type { ImportTarget, Planning } from './plan-import';
import type { Repository } from '@/lib/database/repository';
import { idSeries } from '@/lib/device/ids';
import { createFormat } from '@/lib/format';
import { planImport } from './plan-import';
import { previewLines } from './preview-lines';

/** What the user has chosen so far. `carId` is empty for a new car. */
export type Choices = { files: PlainFiles; carId: string; answers: ImportTarget['answers'] };

/** Those choices with what they come to. `lines` is the preview, empty while there is no plan. */
export type ImportDraft = Choices & Planning & { lines: Line[] };

export async function draftImport(repository: Repository, { files, carId, answers }: Choices, progress: Progress): Promise<ImportDraft> {
  const [logbook, settings] = [await repository.logbook(carId), await repository.settings()];
  const planning = await planImport(files, { logbook, settings, answers, newId: idSeries() }, progress);
  return { files, carId, answers, ...planning, lines: planning.plan ? previewLines(files, planning.plan, logbook?.fillUps ?? [], createFormat(settings)) : [] };
}
