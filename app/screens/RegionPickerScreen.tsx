import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/AppText';
import {IconAction} from '../components/IconAction';
import {PlaceFinder} from '../components/PlaceFinder';
import {useLargeText} from '../components/theme';
import {useHeaderActions} from '../components/useHeaderActions';
import type {Place} from '../models/Place';
import type {ScreenProps} from '../models/Routes';
import {useAppSelector} from '../redux/hooks';

/** Short at large text, where it would push the search's results off the screen. */
function Greeting(): ReactElement {
  const {t} = useTranslation('market');
  const isShort = useLargeText();
  return (
    <View>
      <AppText variant={isShort ? 'strong' : 'title'} role="heading">
        {t('picker.title')}
      </AppText>
      {!isShort && <AppText color="muted">{t('picker.guide')}</AppText>}
    </View>
  );
}

export function RegionPickerScreen({
  navigation,
}: ScreenProps<'RegionPicker'>): ReactElement {
  const {t} = useTranslation('market');
  const recent = useAppSelector(state => state.marketChoices.recent);
  useHeaderActions(
    <>
      <IconAction
        icon="store-search-outline"
        label={t('trade.title')}
        onPress={() => navigation.navigate('TradePicker')}
      />
      <IconAction
        icon="compare-horizontal"
        label={t('compare.open')}
        onPress={() => navigation.navigate('Compare')}
      />
    </>,
  );

  const open = useCallback(
    (place: Place) => navigation.navigate('Report', place),
    [navigation],
  );
  return (
    <PlaceFinder
      intro={<Greeting />}
      submitLabel={t('picker.analyze')}
      shortlists={[{title: t('picker.recent'), places: recent}]}
      onPick={open}
    />
  );
}
