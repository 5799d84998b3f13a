import type { ReactNode } from 'react';
import type { Repository } from '@/lib/database/repository';
import { useQuery } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@/components/notice-screens';
import { useColor } from '@/components/ui/colors';
import { stacking } from '@/lib/device/stacking';
import { useFirstScreenShown } from '@/lib/first-screen';
import { BackgroundWork } from './background-work';
import { LaunchCar } from './launch-car';
import { startUp } from './start-up';

function Screens({ repository }: { repository: Repository }): ReactNode {
  const firstScreenShown = useFirstScreenShown();
  const page = useColor('page');
  return (
    <>
      <Stack screenLayout={stacking.layout} screenOptions={{ ...stacking.options, headerShown: false, contentStyle: { backgroundColor: page } }} />
      <LaunchCar />
      {firstScreenShown && <BackgroundWork repository={repository} />}
    </>
  );
}

/** The screens, once the database is open; or the reason why it is not. */
export function AppStack(): ReactNode {
  const { t } = useTranslation();
  const { data: repository, error, isPending, refetch } = useQuery({ queryKey: ['start-up'], queryFn: startUp });

  useEffect(() => {
    if (!isPending)
      void SplashScreen.hideAsync();
  }, [isPending]);

  if (!repository)
    return error && <FailureScreen root title={t('common.cannotOpenTitle')} error={error} onRetry={() => void refetch()} />;
  return <Screens repository={repository} />;
}
