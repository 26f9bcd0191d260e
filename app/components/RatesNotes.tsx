import type {RatesConfig} from '@sba/core';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {RecordFields} from '../models/calculatorForms';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {Callout} from './Callout';

/** Marks those of the named rates that are not yet law. */
export function ProvisionalNote({
  rates,
  used,
}: {
  rates: RatesConfig;
  used: RatesConfig['provisional'];
}): ReactElement | null {
  const {t} = useTranslation('calculators');
  const names = used
    .filter(name => rates.provisional.includes(name))
    .map(name => t(`rates.names.${name}`))
    .join(', ');
  return names ? (
    <AppText variant="small" color="warning">
      {t('rates.provisional', {year: rates.year, names})}
    </AppText>
  ) : null;
}

interface Props {
  rates: RatesConfig;
  outdated: boolean;
}

/** Says so when the rates in use are not the latest for the year. */
export function RatesNotice({rates, outdated}: Props): ReactElement | null {
  const {t} = useTranslation('calculators');
  const {getValues, setValue} = useFormContext<RecordFields>();
  const year = getValues('year');
  if (outdated) {
    return (
      <Callout text={t('rates.changed')}>
        <ActionButton
          kind="text"
          label={t('rates.recalculate')}
          onPress={() => setValue('recalculated', true)}
        />
      </Callout>
    );
  }
  return rates.year === year ? null : (
    <Callout
      tone="warning"
      text={t('rates.missing', {year, used: rates.year})}
    />
  );
}
