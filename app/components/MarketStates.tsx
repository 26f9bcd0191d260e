import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MarketState} from '../redux/useMarket';
import {monthText} from '../services/marketWording';
import {ActionButton} from './ActionButton';
import {Callout} from './Callout';
import {StateMessage} from './StateMessage';
import {space, themed} from './theme';

export function SampleNotice(): ReactElement {
  const {t} = useTranslation('market');
  return (
    <Callout
      tone="warning"
      icon="flask-outline"
      title={t('sample.title')}
      text={t('sample.text')}
    />
  );
}

export function LoadFailed({
  hint,
  onRetry,
}: {
  hint?: string;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation(['market', 'common']);
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={t('common:loadFailed')}
      hint={hint ?? t('state.checkConnection')}
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  );
}

function usePickAgain(): {label: string; onPress: () => void} {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  return {
    label: t('state.pickAgain'),
    onPress: () =>
      navigation.navigate('MarketTab', {screen: 'RegionPicker', pop: true}),
  };
}

/** Says why the report on show may be out of date, if it may be. */
export function FreshnessNotice({
  market,
}: {
  market: MarketState;
}): ReactElement | null {
  const {t} = useTranslation('market');
  const {t: common} = useTranslation();
  const pickAgain = usePickAgain();
  const {data, failure, loading, reload} = market;
  if (!data) {
    return null;
  }
  const date = monthText(t, data.dataDate);
  if (failure === 'gone') {
    return (
      <Callout tone="warning" text={t('state.retired')}>
        <ActionButton kind="text" {...pickAgain} />
      </Callout>
    );
  }
  if (failure) {
    return (
      <Callout
        tone="warning"
        icon="cloud-off-outline"
        text={t('state.offline', {date})}>
        <ActionButton
          kind="text"
          label={common('retry')}
          disabled={loading}
          onPress={reload}
        />
      </Callout>
    );
  }
  return data.stale ? (
    <Callout icon="history" text={t('state.stale', {date})} />
  ) : null;
}

/** Stands in for a report that is not there: its skeleton, or what went wrong. */
export function ReportPending({market}: {market: MarketState}): ReactElement {
  const {t} = useTranslation(['market', 'common']);
  const styles = useStyles();
  const pickAgain = usePickAgain();
  const {failure, failed, progress, reload} = market;
  if (failed) {
    return failure === 'gone' ? (
      <StateMessage
        icon="map-marker-off-outline"
        title={t('state.retired')}
        action={pickAgain}
      />
    ) : (
      <LoadFailed onRetry={reload} />
    );
  }
  return (
    <>
      {progress && (
        <Callout
          icon="timer-sand"
          text={
            progress.pagesTotal > 0
              ? t('state.pages', progress)
              : t('state.building')
          }
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('common:loading')}
        style={styles.skeleton}>
        <View style={styles.pill} />
        {[1, 2, 3].map(row => (
          <View key={row} style={styles.row}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    skeleton: {gap: space.lg},
    pill: {height: 106, borderRadius: space.lg, backgroundColor: colors.fill},
    row: {gap: space.sm},
    line: {height: 18, borderRadius: space.xs, backgroundColor: colors.fill},
    short: {width: '45%'},
  }),
);
