import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from './AppText';
import {fonts, space, themed, useTextWidth} from './theme';

interface Props {
  label: string;
  value: string;
  ground?: 'indigo' | 'purple';
  testID?: string;
}

const VALUE_SIZE = 40;
// A bold digit's width, and a little more, in units of the font size.
const CHARACTER_WIDTH = 0.66;
const MARGINS = 4 * space.md;

/** A screen's main figure. It shrinks to fit, as a number must not wrap. */
export function TotalPill({
  label,
  value,
  ground = 'indigo',
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const wanted = (VALUE_SIZE * width) / useTextWidth();
  const fitting = (width - MARGINS) / (value.length * CHARACTER_WIDTH);
  const fontSize = Math.floor(Math.min(wanted, fitting));
  return (
    <View accessible testID={testID} style={[styles.pill, styles[ground]]}>
      <AppText variant="strong" color="onSolid" style={styles.centred}>
        {label}
      </AppText>
      <AppText
        color="onSolid"
        allowFontScaling={false}
        style={[styles.value, {fontSize, lineHeight: fontSize * 1.25}]}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    pill: {padding: space.md, borderRadius: space.lg},
    indigo: {backgroundColor: colors.indigo},
    purple: {backgroundColor: colors.purple},
    centred: {textAlign: 'center'},
    value: {fontFamily: fonts.bold, textAlign: 'center'},
  }),
);
