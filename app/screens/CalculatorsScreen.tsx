import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Page} from '../components/Page';
import {radius, space, themed} from '../components/theme';
import type {ScreenProps} from '../models/Routes';

const TILES = [
  {
    name: 'pay',
    screen: 'PayCalculator',
    icon: 'account-cash',
    ground: 'indigo',
  },
  {name: 'vat', screen: 'VatSimulator', icon: 'receipt-text', ground: 'purple'},
] as const;

/** Turns the tiles in once, unless the device asks for reduced motion. */
function useTurnIn(): Animated.AnimatedInterpolation<string> {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced => {
      if (!reduced) {
        turn.setValue(1);
        Animated.timing(turn, {
          toValue: 0,
          duration: 350,
          useNativeDriver: Platform.OS !== 'web',
        }).start();
      }
    });
    return () => turn.stopAnimation();
  }, [turn]);
  return turn.interpolate({inputRange: [0, 1], outputRange: ['0deg', '70deg']});
}

export function CalculatorsScreen({
  navigation,
}: ScreenProps<'Calculators'>): ReactElement {
  const {t} = useTranslation('calculators');
  const styles = useStyles();
  const rotateY = useTurnIn();
  return (
    <Page>
      {TILES.map(({name, screen, icon, ground}) => (
        <Animated.View
          key={name}
          style={[styles.place, {transform: [{perspective: 900}, {rotateY}]}]}>
          <TouchableRipple
            role="button"
            aria-label={t(`hub.${name}`)}
            accessibilityHint={t(`hub.${name}Hint`)}
            borderless
            onPress={() => navigation.navigate(screen)}
            style={[styles.tile, styles[ground]]}>
            <View style={styles.face}>
              <Icon name={icon} size={64} color="onSolid" />
              <AppText variant="title" color="onSolid">
                {t(`hub.${name}`)}
              </AppText>
              <AppText color="onSolid" style={styles.centred}>
                {t(`hub.${name}Hint`)}
              </AppText>
            </View>
          </TouchableRipple>
        </Animated.View>
      ))}
      <AppText variant="small" color="muted" style={styles.centred}>
        {t('hub.offline')}
      </AppText>
    </Page>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    place: {flexGrow: 1},
    tile: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: space.md,
      borderRadius: radius,
    },
    indigo: {backgroundColor: colors.indigo},
    purple: {backgroundColor: colors.purple},
    face: {alignItems: 'center', gap: space.xs},
    centred: {textAlign: 'center'},
  }),
);
