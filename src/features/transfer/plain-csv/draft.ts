import type { Line } from '../components/summary-card';
import type { PlainFiles } from '../open-files';
import type { Progress } from '../progress';
import type { ImportTarget, Planning, StoredCars } from './plan-import';
import type { Repository } from '@/lib/database/repository';
import { idSeries } from '@/lib/device/ids';
import { createFormat } from '@/lib/format';
import { planImport } from './plan-import';
import { previewDoubts, previewLines } from './preview-lines';

/** What the user has chosen so far. */
type Choices = { files: PlainFiles; answers: ImportTarget['answers'] };

/** Those choices with what they come to. `lines` and `doubts` are the preview, empty while there is no plan. */
export type ImportDraft = Choices & Planning & { lines: Line[]; doubts: string[] };

export async function draftImport(repository: Repository, { files, answers }: Choices, progress: Progress): Promise<ImportDraft> {
  const [cars, settings] = [await repository.list('cars'), await repository.settings()];
  const fillUpsOf: StoredCars['fillUpsOf'] = async carId => (await repository.logbook(carId))?.fillUps ?? [];
  const { plan, ...planning } = await planImport(files, { stored: { cars, fillUpsOf }, settings, answers, newId: idSeries() }, progress);
  const format = createFormat(settings);
  return { files, answers, ...planning, plan, lines: plan ? previewLines(files, plan, format) : [], doubts: plan ? previewDoubts(plan, format) : [] };
}
