import type { ReactNode } from 'react';
import type { Choices, ImportDraft } from '../plain-csv/draft';
import type { ImportStepProps } from './backup-import';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/field-frame';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { useCars } from '@/lib/queries';
import { draftImport } from '../plain-csv/draft';
import { writeImport } from '../plain-csv/plan-import';
import { Refusal } from './job-status';
import { SummaryCard } from './summary-card';

/** Asks which car the rows are for and whatever the files leave open, previews the result, and writes it. */
export function PlainImport({ draft, onDraft, job, onDone }: ImportStepProps & { draft: ImportDraft; onDraft: (draft: ImportDraft) => void }): ReactNode {
  const { t } = useTranslation();
  const { data: cars = [] } = useCars();
  const { carId, answers, questions, plan, problem, lines } = draft;
  const choose = (choice: Partial<Choices>): void => job.run(async (repository, progress) => onDraft(await draftImport(repository, { ...draft, ...choice }, progress)));
  const carOptions = [...cars.map(car => ({ value: car.id, label: car.name })), { value: '', label: t('plainCsv.newCar') }];

  return (
    <>
      <FieldFrame label={t('plainCsv.intoCar')}>
        <ChipGroup label={t('plainCsv.intoCar')} options={carOptions} value={carId} onChange={id => choose({ carId: id })} />
      </FieldFrame>
      {questions.map(({ id, prompt, options, answer }) => (
        <FieldFrame key={id} label={prompt}>
          <ChipGroup<string | null> label={prompt} options={options} value={answer} onChange={value => choose({ answers: { ...answers, [id]: value! } })} />
        </FieldFrame>
      ))}
      {problem !== undefined && <Refusal reason={problem} />}
      {plan && (
        <>
          <SummaryCard title={t('plainCsv.preview')} lines={lines} />
          <Button label={t('plainCsv.import', { count: plan.fillUps.length })} disabled={plan.fillUps.length === 0 || job.busy} onPress={() => job.run(repository => writeImport(repository, plan).then(() => onDone(() => lines)))} />
        </>
      )}
    </>
  );
}
