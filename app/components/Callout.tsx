import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {space, themed} from './theme';

interface Props {
  text: string;
  title?: string;
  tone?: 'info' | 'warning';
  icon?: IconName;
  /** An action under the text. */
  children?: ReactNode;
}

/** A banner or note inside a page: offline, sample data, a caution. */
export const Callout = memo(
  ({
    text,
    title,
    tone = 'info',
    icon = tone === 'info' ? 'information-outline' : 'alert-outline',
    children,
  }: Props): ReactElement => {
    const styles = useStyles();
    const color = tone === 'info' ? 'muted' : 'warning';
    return (
      <View aria-live="polite" style={[styles.callout, styles[tone]]}>
        <Icon name={icon} color={color} size={22} />
        <View style={styles.body}>
          {title ? (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText color={color}>{text}</AppText>
          {children}
        </View>
      </View>
    );
  },
);

const useStyles = themed(colors =>
  StyleSheet.create({
    callout: {
      flexDirection: 'row',
      gap: space.sm,
      padding: 12,
      borderRadius: space.xs,
    },
    info: {backgroundColor: colors.fill},
    warning: {backgroundColor: colors.warningFill},
    body: {flex: 1, gap: space.xs},
  }),
);
