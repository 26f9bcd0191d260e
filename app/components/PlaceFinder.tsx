import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {districtPathOf, dongNameOf, type Place} from '../models/Place';
import {usePlaceSearch, type PlaceSearch} from '../redux/usePlaceSearch';
import {useResource} from '../redux/useResource';
import {AppText} from './AppText';
import {CardList} from './CardList';
import {ListCard} from './ListCard';
import {LoadFailed, SampleNotice} from './MarketStates';
import {RegionForm} from './RegionForm';
import {SearchField} from './SearchField';
import {Spinner, StateMessage} from './StateMessage';
import {space} from './theme';

interface Props {
  intro?: ReactNode;
  submitLabel: string;
  /** No place may be in two of them. */
  shortlists: {title: string; places: Place[]}[];
  /** Above the dropdowns, and not under them. */
  shortlistsFirst?: boolean;
  onPick: (place: Place) => void;
}

/** A shortlist's title, or a place. */
type Row = string | Place;

function NoMatches({search}: {search: PlaceSearch}): ReactElement {
  const {t} = useTranslation('market');
  if (search.failed) {
    return (
      <LoadFailed hint={t('picker.searchFailedHint')} onRetry={search.reload} />
    );
  }
  return search.places ? (
    <StateMessage
      icon="map-search-outline"
      title={t('picker.noMatch')}
      hint={t('picker.noMatchHint')}
    />
  ) : (
    <Spinner />
  );
}

/** Every way to pick a neighbourhood: by name, by dropdowns or from a shortlist. */
export function PlaceFinder({
  intro,
  submitLabel,
  shortlists,
  shortlistsFirst,
  onPick,
}: Props): ReactElement {
  const {t} = useTranslation('market');
  const [typed, setTyped] = useState('');
  const {data: provinces} = useResource('regions');
  const query = typed.trim();
  const search = usePlaceSearch(query);
  const rows: Row[] = query
    ? (search.places ?? [])
    : shortlists.flatMap(({title, places}) =>
        places.length > 0 ? [title, ...places] : [],
      );
  const renderRow = useCallback(
    (row: Row) =>
      typeof row === 'string' ? (
        <AppText variant="heading" role="heading">
          {row}
        </AppText>
      ) : (
        <ListCard
          title={dongNameOf(row)}
          detail={districtPathOf(row)}
          onPress={() => onPick({dongCode: row.dongCode, label: row.label})}
        />
      ),
    [onPick],
  );
  // Hidden, not removed, so that a search keeps the dropdowns' choices.
  const form = (
    <View style={query ? styles.hidden : styles.form}>
      <RegionForm submitLabel={submitLabel} onSubmit={onPick} />
    </View>
  );
  return (
    <CardList
      items={rows}
      keyOf={row => (typeof row === 'string' ? row : row.dongCode)}
      renderRow={renderRow}
      header={
        <>
          {intro}
          {provinces?.some(region => region.sample) && <SampleNotice />}
          <SearchField
            label={t('picker.search')}
            value={typed}
            onChange={setTyped}
          />
          {!shortlistsFirst && form}
        </>
      }
      footer={shortlistsFirst ? form : undefined}
      empty={query ? <NoMatches search={search} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  form: {gap: space.md},
  hidden: {display: 'none'},
});
