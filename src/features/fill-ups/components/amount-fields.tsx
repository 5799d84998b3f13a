import type { ReactNode } from 'react';
import type { Amount } from '../amounts';
import type { FillUpValues } from '../fill-up-values';
import type { Preview } from '../preview';
import type { RecordForm } from '@/components/form/use-record-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldPair } from '@/components/form/field-pair';
import { NumberField } from '@/components/form/number-field';
import { Chip } from '@/components/ui/chip';
import { Detail } from '@/components/ui/text';
import { entryOf } from '@/lib/number-entry';
import { toTyped } from '@/lib/numbers';
import { useFormat } from '@/lib/preferences/store';
import { amountMeasures } from '../amounts';
import { lastPriceAt } from '../odometer-order';

const PRICE_DECIMALS = 3;

/** Litres, price and total, the derived one filled in live. */
export function AmountFields({ form, preview: { amounts, place } }: { form: RecordForm<FillUpValues>; preview: Preview }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { labels, units } = format;
  const measures = amountMeasures(units);
  const lastPrice = lastPriceAt(place);

  function shownText(name: Amount, stored: number): string {
    const decimals = name === 'unitPrice' || (name === 'litres' && labels.volume === 'gal') ? PRICE_DECIMALS : 2;
    return toTyped(measures[name].toShown(stored), measures[name].style, decimals, 2);
  }

  function amountField(name: Amount, label: string, unit?: string): ReactNode {
    const derived = amounts.state === 'settled' && amounts.amounts.derived === name ? shownText(name, amounts.amounts[name]) : undefined;
    return <NumberField form={form} name={name} label={label} unit={unit} measure={measures[name]} derived={derived} />;
  }

  /** The price that the chip shows, not the unrounded one behind it. */
  function takePrice(price: number): void {
    form.set('unitPrice', entryOf(units.price.toStored(Number(shownText('unitPrice', price))), units.price));
  }

  return (
    <>
      <FieldPair>
        {amountField('litres', t(`fillUps.volume.${labels.volume}`))}
        {amountField('unitPrice', t('fillUps.unitPrice'), labels.price)}
      </FieldPair>
      <FieldPair>
        {amountField('totalCost', t('fillUps.total'), labels.currency)}
        <View className="-mt-3 items-start">
          {lastPrice !== undefined && <Chip label={t('fillUps.lastPrice', { price: format.price(lastPrice) })} onPress={() => takePrice(lastPrice)} />}
          {amounts.state === 'mismatch' && <Detail color="due" className="max-w-full">{t('fillUps.mismatch.inline', { total: format.money(amounts.recomputing.totalCost.totalCost) })}</Detail>}
        </View>
      </FieldPair>
    </>
  );
}
