import type {RareType} from '@sba/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {expectationText, storesText} from '../services/marketWording';
import {AppText} from './AppText';
import {FigureRow} from './FigureRow';
import {ListCard} from './ListCard';

/** A business type that opens to its shops, if it has any. */
export function RareTypeRow({type}: {type: RareType}): ReactElement {
  const {t} = useTranslation('market');
  const [open, setOpen] = useState(false);
  const {subName, count, expected, shops = []} = type;
  const figure =
    expected === undefined
      ? storesText(t, count)
      : expectationText(t, count, expected);
  if (count === 0) {
    return <FigureRow name={subName} figure={figure} />;
  }
  const shopLines =
    shops.length === 0 ? (
      <AppText color="muted">{t('rare.noShops')}</AppText>
    ) : (
      shops.map(({name, address}, index) => (
        <View key={index}>
          <AppText selectable color="accent">
            {name}
          </AppText>
          <AppText selectable variant="small" color="muted">
            {address || t('rare.noAddress')}
          </AppText>
        </View>
      ))
    );
  return (
    <ListCard
      title={subName}
      detail={figure}
      chevron={open ? 'chevron-up' : 'chevron-down'}
      aria-expanded={open}
      onPress={() => setOpen(!open)}>
      {open && shopLines}
    </ListCard>
  );
}
