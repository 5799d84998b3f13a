import type { ReactNode } from 'react';
import type { ImportDraft } from '../plain-csv/draft';
import type { ImportStepProps } from './backup-import';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/field-frame';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { draftImport } from '../plain-csv/draft';
import { writeImport } from '../plain-csv/plan-import';
import { Refusal } from './job-status';
import { SummaryCard } from './summary-card';

/** Asks which car the rows are for and whatever the files leave open, previews the result, and writes it. */
export function PlainImport({ draft, onDraft, job, onDone }: ImportStepProps & { draft: ImportDraft; onDraft: (draft: ImportDraft) => void }): ReactNode {
  const { t } = useTranslation();
  const { files, answers, questions, plan, problem, lines, doubts } = draft;
  const choose = (id: string, answer: string): void => job.run(async (repository, progress) => onDraft(await draftImport(repository, { files, answers: { ...answers, [id]: answer } }, progress)));

  return (
    <>
      {questions.map(({ id, prompt, options, answer }) => (
        <FieldFrame key={id} label={prompt}>
          <ChipGroup<string | null> label={prompt} options={options} value={answer} onChange={value => choose(id, value!)} />
        </FieldFrame>
      ))}
      {problem !== undefined && <Refusal reason={problem} />}
      {plan && (
        <>
          <SummaryCard title={t('plainCsv.preview')} lines={lines} />
          {doubts.map(doubt => <Text key={doubt} color="due">{doubt}</Text>)}
          <Button label={t('plainCsv.import', { count: plan.fillUps.length })} disabled={plan.fillUps.length === 0 || job.busy} onPress={() => job.run(repository => writeImport(repository, plan).then(() => onDone(() => lines)))} />
        </>
      )}
    </>
  );
}
