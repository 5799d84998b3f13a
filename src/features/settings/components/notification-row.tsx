import type { ReactNode } from 'react';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { Detail } from '@/components/ui/text';
import { useAlertPermission } from '@/features/reminders/use-alert-permission';

export function NotificationRow(): ReactNode {
  const { t } = useTranslation();
  const { status, enable } = useAlertPermission();
  if (status === undefined || status === 'granted')
    return <Row glyph={Bell} title={t('settings.notifications')} value={status && t('settings.on')} />;
  return (
    <Row glyph={BellOff} title={t('settings.notifications')} value={t('settings.off')} chevron onPress={enable}>
      <Detail color="due">{t('settings.enableNotifications')}</Detail>
    </Row>
  );
}
