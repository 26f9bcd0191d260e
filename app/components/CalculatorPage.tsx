import {
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {calcSummary} from '../services/calcWording';
import {AppText} from './AppText';
import {Page} from './Page';
import {SaveCalculation, type SaveProps} from './SaveCalculation';
import {space, themed, TOUCH_SIZE} from './theme';

interface Props extends SaveProps {
  guide: string;
  /** Stands where the bottom line will be. */
  waiting: string;
  working: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/**
 * Fields, working and Save, over a strip that keeps the bottom line in sight
 * above the keyboard. A tap on the strip leads to the working.
 */
export function CalculatorPage({
  guide,
  waiting,
  working,
  children,
  ...saving
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('calculators');
  const page = useRef<ScrollView>(null);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const {calculation} = saving;
  // A keystroke changes the strip at once, and the long working just after.
  const shownWorking = useDeferredValue(working);

  function showWorking(): void {
    Keyboard.dismiss();
    page.current?.scrollTo({y: fieldsHeight + space.md});
  }

  return (
    <>
      <Page ref={page}>
        <View
          style={styles.fields}
          onLayout={event => setFieldsHeight(event.nativeEvent.layout.height)}>
          <AppText color="muted">{guide}</AppText>
          {children}
        </View>
        {shownWorking}
        <SaveCalculation {...saving} />
      </Page>
      <TouchableRipple
        role="button"
        disabled={!calculation}
        onPress={showWorking}
        style={styles.strip}>
        <AppText
          testID="bottomLine"
          aria-live="polite"
          variant={calculation ? 'strong' : 'body'}
          color={calculation ? 'accent' : 'muted'}
          allowFontScaling={false}
          style={styles.line}>
          {calculation ? calcSummary(t, calculation) : waiting}
        </AppText>
      </TouchableRipple>
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    fields: {gap: 12},
    strip: {
      minHeight: TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.fill,
    },
    // It repeats the working, so at large text it leaves the room to the fields.
    line: {fontSize: 18, lineHeight: 24, textAlign: 'center'},
  }),
);
