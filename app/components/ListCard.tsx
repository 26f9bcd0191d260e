import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {Card, TouchableRipple} from 'react-native-paper';
import {AppText} from './AppText';
import {FigureRow} from './FigureRow';
import {Icon, type IconName} from './Icon';
import {radius, space, themed} from './theme';

interface Props extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'aria-expanded'
> {
  title: string;
  detail?: string;
  onPress: () => void;
  /** A thumbnail or icon before the text. */
  leading?: ReactNode;
  /** A count beside the title, or under it where it does not fit. */
  figure?: string;
  chevron?: IconName;
  /** Shown under the row, as when it is opened. */
  children?: ReactNode;
}

/** The one list row: light grey, rounded on the right, with a chevron. */
export function ListCard({
  title,
  detail,
  onPress,
  leading,
  figure,
  chevron = 'chevron-right',
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <TouchableRipple
        role="button"
        borderless
        onPress={onPress}
        style={styles.shape}
        {...rest}>
        <View style={styles.row}>
          {leading}
          <View style={styles.text}>
            {figure ? (
              <FigureRow tone="title" name={title} figure={figure} />
            ) : (
              <AppText variant="strong">{title}</AppText>
            )}
            {detail ? (
              <AppText variant="small" color="muted">
                {detail}
              </AppText>
            ) : null}
          </View>
          <Icon name={chevron} size={28} />
        </View>
      </TouchableRipple>
      {children ? <View style={styles.below}>{children}</View> : null}
    </Card>
  );
}

export const cardShape = {
  borderRadius: 0,
  borderTopRightRadius: radius,
  borderBottomRightRadius: radius,
};

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      ...cardShape,
      backgroundColor: colors.card,
      boxShadow: '0 2px 4px rgba(0, 0, 0, 0.2)',
    },
    shape: cardShape,
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 10,
      paddingLeft: space.md,
      paddingRight: space.sm,
    },
    text: {flex: 1},
    below: {padding: space.md, paddingTop: 0, gap: space.sm},
  }),
);
