import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {textTypes, themed, type Colors} from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textTypes;
  color?: keyof Colors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], inks[color], style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create(textTypes);
const useInks = themed(colors =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, {color}]),
    ),
  ),
);
