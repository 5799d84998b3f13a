import type { ReactNode } from 'react';
import type { Job } from '../use-job';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Detail, Text } from '@/components/ui/text';

export function Refusal({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" className="gap-1 rounded-xl bg-overdue/10 p-4">
      <Text color="overdue" weight="medium">{reason}</Text>
      <Detail color="ink">{t('common.nothingErased')}</Detail>
    </View>
  );
}

export function JobStatus({ job: { share, failure } }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  if (share === null)
    return failure === null ? null : <Refusal reason={failure} />;
  return (
    <View className="gap-2">
      <Detail role="status">{t('transfer.working', { percent: Math.round(share * 100) })}</Detail>
      <ProgressBar share={share} color="ink" />
    </View>
  );
}
