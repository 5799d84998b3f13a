import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useFormValue, useRecordForm } from '@/components/form/use-record-form';
import { ChipGroup } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';
import { useFormat } from '@/lib/preferences/store';
import { SETTINGS_ID } from '@/lib/records/settings';

const COMMON = ['¥', '$', '€', '£', '₹', '₩', 'HK$', 'NT$'].map(value => ({ value, label: value }));

export function CurrencyScreen(): ReactNode {
  const { t } = useTranslation();
  const { labels } = useFormat();
  const form = useRecordForm(() => ({ currency: labels.currency }));
  const currency = useFormValue(form, values => values.currency);
  return (
    <FormScreen form={form} title={t('settings.currency')} onSave={(values, repository) => repository.update('settings', SETTINGS_ID, { currency: values.currency.trim() }).then(() => true)}>
      <TextField form={form} name="currency" label={t('settings.symbol')} autoCapitalize="none" autoCorrect={false} />
      <ChipGroup label={t('settings.commonSymbols')} options={COMMON} value={currency} onChange={value => form.set('currency', value)} />
      <Detail>{t('settings.currencyHint')}</Detail>
    </FormScreen>
  );
}
