import type { ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@/components/notice-screens';
import { useColor } from '@/components/ui/colors';
import { useFirstScreenShown } from '@/lib/first-screen';
import { BackgroundWork } from './background-work';
import { startUp } from './start-up';

/** The screens, once the database is open; or the reason why it is not. */
export function AppStack(): ReactNode {
  const { t } = useTranslation();
  const { data: repository, error, isPending, refetch } = useQuery({ queryKey: ['start-up'], queryFn: startUp });
  const firstScreenShown = useFirstScreenShown();
  const page = useColor('page');

  useEffect(() => {
    if (!isPending)
      void SplashScreen.hideAsync();
  }, [isPending]);

  if (!repository)
    return error && <FailureScreen root title={t('common.cannotOpenTitle')} error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />
      {firstScreenShown && <BackgroundWork repository={repository} />}
    </>
  );
}
