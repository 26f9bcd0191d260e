import type {ComponentType, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {fonts, space, themed} from './theme';

export interface AdSlotProps {
  /** While false the slot draws nothing, but stays mounted and keeps its ad. */
  visible: boolean;
}

/** A source of banners. An ad vendor would be one more of these. */
export type AdSlot = ComponentType<AdSlotProps>;

export const BANNER_SIZE = {width: 320, height: 50};

/** The reserved room, between two strips that take no taps. */
export function AdFrame({children}: {children?: ReactNode}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('ads');
  return (
    <View testID="ad-slot" style={styles.frame}>
      <Text allowFontScaling={false} style={styles.label}>
        {t('label')}
      </Text>
      <View style={styles.room}>
        {children ?? (
          <View style={styles.placeholder}>
            <Text allowFontScaling={false} style={styles.placeholderText}>
              {t('placeholder')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function PlaceholderAdSlot({visible}: AdSlotProps): ReactElement | null {
  return visible ? <AdFrame /> : null;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      paddingBottom: space.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
      backgroundColor: colors.background,
    },
    label: {
      width: BANNER_SIZE.width,
      alignSelf: 'center',
      paddingLeft: space.xs,
      fontFamily: fonts.bold,
      fontSize: 13,
      lineHeight: 18,
      color: colors.muted,
    },
    room: {height: BANNER_SIZE.height, alignItems: 'center'},
    placeholder: {
      ...BANNER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.fill,
    },
    placeholderText: {fontFamily: fonts.regular, color: colors.muted},
  }),
);
