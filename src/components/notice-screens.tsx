import type { ReactNode } from 'react';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { routes } from '@/lib/routes';
import { Button } from './ui/button';
import { EmptyCard } from './ui/empty-card';
import { Screen, ScreenBody } from './ui/screen';

/** Where a link to a deleted car or record lands. */
export function GoneScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.goneTitle')}>
      <ScreenBody>
        <EmptyCard glyph={SearchX} title={t('common.goneHint')} />
        <Button label={t('common.toGarage')} onPress={() => router.dismissTo(routes.garage)} />
      </ScreenBody>
    </Screen>
  );
}

type FailureScreenProps = { error: unknown; onRetry: () => void; title?: string; root?: boolean };

export function FailureScreen({ error, onRetry, title, root }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen root={root} title={title ?? t('common.failedTitle')}>
      <ScreenBody>
        <EmptyCard glyph={CircleAlert} title={describeError(error)} hint={t('common.nothingErased')} />
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScreenBody>
    </Screen>
  );
}
