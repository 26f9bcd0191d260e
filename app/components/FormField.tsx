import {readWon, regroupEdit, spokenWon, type Selection} from '@sba/core';
import {memo, useRef, useState, type ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import type {FormError, PayFields, VatFields} from '../models/calculatorForms';
import {FilledField} from './FilledField';
import type {IconName} from './Icon';
import {space, textTypes, themed, TOUCH_SIZE, useLargeText} from './theme';

type FieldName = keyof PayFields | keyof VatFields;

const INPUT_MODES = {
  money: 'numeric',
  whole: 'numeric',
  decimal: 'decimal',
  text: 'text',
} as const;

interface Props {
  name: FieldName;
  kind: keyof typeof INPUT_MODES;
  label: string;
  icon: IconName;
  /** A money field shows its amount in 만 and 억 here, once it has one. */
  hint?: string;
  /** A field whose rule reads this one. */
  affects?: FieldName;
}

const MAX_LENGTH = 60;

/** One text field of the calculator form above it. */
export const FormField = memo(function Field({
  name,
  kind,
  label,
  icon,
  hint,
  affects,
}: Props): ReactElement {
  const {t} = useTranslation('calculators');
  const styles = useStyles();
  const largeText = useLargeText();
  const {control} = useFormContext<Record<FieldName, string>>();
  const {field, fieldState, formState} = useController({
    name,
    control,
    rules: {deps: affects},
  });
  const [focused, setFocused] = useState(false);
  const selection = useRef<Selection>(undefined);
  // Set only after commas moved; otherwise the caret is the platform's.
  const [caret, setCaret] = useState<Selection>();

  function change(typed: string): void {
    const edit =
      kind === 'money'
        ? regroupEdit(field.value, typed, selection.current)
        : undefined;
    const moved = edit && edit.text !== typed;
    selection.current = edit && {start: edit.caret, end: edit.caret};
    setCaret(moved ? selection.current : undefined);
    field.onChange(edit?.text ?? typed);
  }

  const error = fieldState.error?.message as FormError | undefined;
  const quiet = error === 'required' && !formState.isSubmitted;
  const won = kind === 'money' ? readWon(field.value) : NaN;
  return (
    <FilledField
      label={label}
      icon={icon}
      focused={focused}
      error={error && !quiet ? t(`errors.${error}`) : undefined}
      hint={Number.isSafeInteger(won) ? spokenWon(won) : hint}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={change}
        selection={caret}
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
          setCaret(undefined);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode={INPUT_MODES[kind]}
        returnKeyType="done"
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_LENGTH}
        style={[styles.input, largeText && styles.narrow]}
      />
    </FilledField>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_SIZE,
      paddingRight: space.sm,
      fontFamily: textTypes.body.fontFamily,
      fontSize: textTypes.heading.fontSize,
      color: colors.text,
    },
    // The largest amount still fits on a 320-point screen at 200%.
    narrow: {fontSize: textTypes.body.fontSize, paddingRight: 0},
  }),
);
