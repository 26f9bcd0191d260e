import {useNavigation} from '@react-navigation/native';
import {adScreenOf, type Ad, type AdScreen} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Linking, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {TabName} from '../models/Routes';
import {useAppSelector, useServices} from '../redux/hooks';
import {install} from '../redux/slices/install';
import {imageAddress} from '../services/backend';
import {AdFrame, BANNER_SIZE, type AdSlotProps} from './AdSlot';
import {Icon} from './Icon';
import {useNotify} from './Notices';
import {themed, TOUCH_SIZE} from './theme';
import {useRotatingAd} from './useRotatingAd';

const DESTINATIONS = {
  market: ['MarketTab', 'RegionPicker'],
  calculators: ['CalculatorsTab', 'Calculators'],
  pay: ['CalculatorsTab', 'PayCalculator'],
  vat: ['CalculatorsTab', 'VatSimulator'],
  tips: ['TipsTab', 'Tips'],
  qa: ['QaTab', 'QaList'],
} as const satisfies Record<AdScreen, readonly [TabName, string]>;

// A count that does not arrive is not worth troubling the user for.
const ignore = (): void => undefined;

/** Banners from our own backend; the placeholder whenever there is none. */
export function BackendAdSlot({visible}: AdSlotProps): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation('ads');
  const {api, store} = useServices();
  const navigation = useNavigation();
  const notify = useNotify();
  const deviceId = useAppSelector(state => state.install.deviceId);
  const [ad, dropAd] = useRotatingAd(visible);

  function open({id, linkUrl}: Ad): void {
    api.countAdTap(id, deviceId).catch(ignore);
    const target = adScreenOf(linkUrl);
    if (target) {
      const [tab, screen] = DESTINATIONS[target];
      // A calculator opens over its hub, so that Back has somewhere to go.
      const initial = target !== 'pay' && target !== 'vat';
      navigation.navigate(tab, {screen, initial, pop: true});
    } else {
      Linking.openURL(linkUrl).catch(() => notify({message: t('linkFailed')}));
    }
  }

  function hide({id}: Ad): void {
    dropAd();
    store.dispatch(install.actions.hideAd(id));
    api.reportAd(id, deviceId).catch(ignore);
    notify({message: t('hidden')});
  }

  if (!visible) {
    return null;
  }
  return (
    <AdFrame>
      {ad && (
        <>
          <TouchableRipple
            role="link"
            aria-label={t('banner', {text: ad.altText})}
            onPress={() => open(ad)}>
            <Image
              testID="ad-image"
              source={{uri: imageAddress(ad.imageUrl)}}
              resizeMode="contain"
              onError={dropAd}
              style={BANNER_SIZE}
            />
          </TouchableRipple>
          <TouchableRipple
            role="button"
            aria-label={t('hide')}
            onPress={() => hide(ad)}
            style={styles.hide}>
            <View style={styles.cross}>
              <Icon name="close" size={16} />
            </View>
          </TouchableRipple>
        </>
      )}
    </AdFrame>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    hide: {
      position: 'absolute',
      right: 0,
      width: TOUCH_SIZE,
      height: BANNER_SIZE.height,
      alignItems: 'flex-end',
      paddingRight: 6,
      paddingTop: 2,
    },
    cross: {padding: 2, borderRadius: 10, backgroundColor: colors.fill},
  }),
);
