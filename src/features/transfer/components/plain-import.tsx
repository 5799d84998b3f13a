import type { ReactNode } from 'react';
import type { PlainFiles } from '../open-files';
import type { ImportStepProps } from './backup-import';
import type { Logbook } from '@/lib/database/logbook';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/components/attempt';
import { FieldFrame } from '@/components/form/field-frame';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { idSeries } from '@/lib/device/ids';
import { usePreferences } from '@/lib/preferences/store';
import { useCars } from '@/lib/queries';
import { planImport, writeImport } from '../plain-csv/plan-import';
import { previewLines } from '../plain-csv/preview-lines';
import { Refusal } from './job-status';
import { SummaryCard } from './summary-card';

/** Asks which car the rows are for and whatever the files leave open, previews the result, and writes it. */
export function PlainImport({ files, firstTarget, job, onDone }: ImportStepProps & { files: PlainFiles; firstTarget: Logbook | null }): ReactNode {
  const { t } = useTranslation();
  const { settings, format } = usePreferences();
  const { data: cars = [] } = useCars();
  const [logbook, setLogbook] = useState(firstTarget);
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const { questions, plan, problem } = useMemo(() => planImport(files, { logbook, settings, answers, newId: idSeries() }), [files, logbook, settings, answers]);
  const lines = useMemo(() => plan && previewLines(files, plan, logbook?.fillUps ?? [], format), [files, plan, logbook, format]);
  const carOptions = [...cars.map(car => ({ value: car.id, label: car.name })), { value: '', label: t('plainCsv.newCar') }];

  return (
    <>
      <FieldFrame label={t('plainCsv.intoCar')}>
        <ChipGroup label={t('plainCsv.intoCar')} options={carOptions} value={logbook?.car.id ?? ''} onChange={id => attempt(async repository => setLogbook(await repository.logbook(id)))} />
      </FieldFrame>
      {questions.map(({ id, prompt, options, answer }) => (
        <FieldFrame key={id} label={prompt}>
          <ChipGroup<string | null> label={prompt} options={options} value={answer} onChange={value => setAnswers({ ...answers, [id]: value! })} />
        </FieldFrame>
      ))}
      {problem !== undefined && <Refusal reason={problem} />}
      {plan && lines && (
        <>
          <SummaryCard title={t('plainCsv.preview')} lines={lines} />
          <Button label={t('plainCsv.import', { count: plan.fillUps.length })} disabled={plan.fillUps.length === 0 || job.share !== null} onPress={() => job.run(repository => writeImport(repository, plan).then(() => onDone(() => lines)))} />
        </>
      )}
    </>
  );
}
