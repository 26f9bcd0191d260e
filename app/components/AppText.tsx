import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {textTypes, useColors, type Colors} from './theme';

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
  const colors = useColors();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], {color: colors[color]}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create(textTypes);
