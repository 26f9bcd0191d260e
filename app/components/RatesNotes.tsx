import type {RatesConfig} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  year: number;
  rates: RatesConfig;
  outdated: boolean;
  onRecalculate: () => void;
}

/** Says so when the rates in use are not the latest for the year. */
export function RatesNotice({
  year,
  rates,
  outdated,
  onRecalculate,
}: Props): ReactElement | null {
  const {t} = useTranslation('calculators');
  if (outdated) {
    return (
      <Callout text={t('rates.changed')}>
        <ActionButton
          kind="text"
          label={t('rates.recalculate')}
          onPress={onRecalculate}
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
