import type { ReactElement, ReactNode } from 'react';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@/components/notice-screens';
import { useColor } from '@/components/ui/colors';
import { Coverable, STACKING } from '@/lib/device/stacking';
import { useFirstScreenShown } from '@/lib/first-screen';
import { BackgroundWork } from './background-work';
import { LaunchCar } from './launch-car';
import { useStartUp } from './start-up';

/** A screen, once the database is open; or the reason why it is not. */
function Started({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useStartUp();
  return data ? children : error && <FailureScreen root title={t('common.cannotOpenTitle')} error={error} onRetry={() => void refetch()} />;
}

function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <Coverable><Started>{children}</Started></Coverable>;
}

function Services(): ReactNode {
  const { data: repository } = useStartUp();
  const firstScreenShown = useFirstScreenShown();
  return repository && (
    <>
      <LaunchCar />
      {firstScreenShown && <BackgroundWork repository={repository} />}
    </>
  );
}

/** The navigator mounts while the database opens, and each screen waits for it. */
export function AppStack(): ReactNode {
  return (
    <>
      <Stack screenLayout={screenLayout} screenOptions={{ ...STACKING, headerShown: false, contentStyle: { backgroundColor: useColor('page') } }} />
      <Services />
    </>
  );
}
