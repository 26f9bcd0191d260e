import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {
  countOfType,
  expectedCount,
  groupDigits,
  rankDongs,
  type Category,
  type DistrictContext,
} from '@sba/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {districtPathOf, type Place} from '../models/Place';
import type {ScreenParams} from '../models/Routes';
import {useResource} from '../redux/useResource';
import {
  expectedFigure,
  shareText,
  storesText,
  type Report,
} from '../services/marketWording';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {FigureRow} from './FigureRow';
import {ListCard} from './ListCard';
import {Section} from './Section';
import {space, themed} from './theme';

const FIRST_DONGS = 3;

export function TradeButton({trade}: {trade: Category | null}): ReactElement {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  return (
    <ActionButton
      kind="secondary"
      icon="store-search-outline"
      label={t(trade ? 'trade.change' : 'trade.choose')}
      onPress={() => navigation.navigate('TradePicker')}
    />
  );
}

interface RankingProps {
  place: Place;
  context: DistrictContext;
  subCode: string;
}

function DongRanking({place, context, subCode}: RankingProps): ReactElement {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const navigation = useNavigation<NativeStackNavigationProp<ScreenParams>>();
  const [whole, setWhole] = useState(false);
  const ranked = rankDongs(context, subCode);
  const first = ranked.filter(
    (dong, index) => index < FIRST_DONGS || dong.code === place.dongCode,
  );
  return (
    <View style={styles.ranking}>
      <AppText variant="smallStrong" color="muted">
        {t('trade.ranking')}
      </AppText>
      {(whole ? ranked : first).map(({code, name, rank, count}) =>
        code === place.dongCode ? (
          <View key={code} style={styles.panel}>
            <FigureRow
              tone="strong"
              name={`${rank}. ${name} (${t('trade.thisArea')})`}
              figure={storesText(t, count)}
            />
          </View>
        ) : (
          <ListCard
            key={code}
            title={`${rank}. ${name}`}
            figure={storesText(t, count)}
            onPress={() =>
              navigation.push('Report', {
                dongCode: code,
                label: `${districtPathOf(place)} ${name}`,
              })
            }
          />
        ),
      )}
      {first.length < ranked.length && (
        <ActionButton
          kind="text"
          label={
            whole
              ? t('trade.showFewer')
              : t('trade.showAll', {dongs: ranked.length})
          }
          onPress={() => setWhole(!whole)}
        />
      )}
    </View>
  );
}

interface Props {
  report: Report;
  trade: Category | null;
}

/** The user's own business type in this dong and across its district. */
export function TradeSection({report, trade}: Props): ReactElement {
  const {t} = useTranslation('market');
  const styles = useStyles();
  // Fetched now, so that a trade can be picked offline later.
  useResource('categories');
  if (!trade) {
    return (
      <Section title={t('trade.title')}>
        <AppText color="muted">{t('trade.invite')}</AppText>
        <TradeButton trade={null} />
      </Section>
    );
  }
  const {place, snapshot, context} = report;
  const count = countOfType(snapshot, trade.subCode);
  const figures: [string, string][] = [
    [t('trade.here'), groupDigits(count)],
    [t('trade.share'), shareText(count, snapshot.totalStores)],
  ];
  if (context) {
    figures.push([
      t('trade.expected'),
      expectedFigure(expectedCount(context, trade.subCode)),
    ]);
  }
  return (
    <Section title={t('trade.named', {name: trade.subName})}>
      <View style={styles.figures}>
        {figures.map(([label, figure]) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${figure}`}
            style={[styles.panel, styles.figure]}>
            <AppText variant="small" color="muted">
              {label}
            </AppText>
            <AppText variant="title" color="accent">
              {figure}
            </AppText>
          </View>
        ))}
      </View>
      {context && (
        <>
          <AppText variant="small" color="muted">
            {t('basis', {dongs: context.dongs.length})}
          </AppText>
          <DongRanking
            place={place}
            context={context}
            subCode={trade.subCode}
          />
        </>
      )}
      <TradeButton trade={trade} />
    </Section>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
    figure: {flexGrow: 1},
    panel: {
      padding: space.md,
      borderRadius: space.xs,
      backgroundColor: colors.fill,
    },
    ranking: {gap: space.sm},
  }),
);
