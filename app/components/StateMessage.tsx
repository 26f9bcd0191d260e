import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {space, useColors} from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: {label: string; onPress: () => void};
}

/** An empty or failed state, centred in the room that it is given. */
export function StateMessage({icon, title, hint, action}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color="softIndigo" />
      <AppText variant="heading" style={styles.centred}>
        {title}
      </AppText>
      {hint ? (
        <AppText color="muted" style={styles.centred}>
          {hint}
        </AppText>
      ) : null}
      {action && <ActionButton kind="secondary" {...action} />}
    </View>
  );
}

export function Spinner(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: space.xl,
  },
  centred: {textAlign: 'center'},
});
