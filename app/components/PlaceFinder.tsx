import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Place} from '../models/Place';
import {useResource} from '../redux/useResource';
import {LoadFailed, SampleNotice} from './MarketStates';
import {PlaceList} from './PlaceList';
import {SearchField} from './SearchField';
import {Spinner, StateMessage} from './StateMessage';
import {space} from './theme';

const TYPING_PAUSE_MS = 150;

interface Props {
  onPick: (place: Place) => void;
  /** The other ways to pick, shown while nothing is typed. */
  children: ReactNode;
}

function Matches({
  query,
  onPick,
}: {
  query: string;
  onPick: Props['onPick'];
}): ReactElement {
  const {t} = useTranslation('market');
  const [asked, setAsked] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const {data, failure, loading, reload} = useResource('regionSearch', asked);
  // The last matches stay up until the next arrive, so the list never blinks.
  const [shown, setShown] = useState(data);
  if (data && data !== shown) {
    setShown(data);
  }
  const places = useMemo(
    () =>
      (shown ?? []).map(({code, name, path}) => ({
        dongCode: code,
        label: path ?? name,
      })),
    [shown],
  );

  if (!data && failure && !loading) {
    return <LoadFailed hint={t('picker.searchFailedHint')} onRetry={reload} />;
  }
  if (!shown) {
    return <Spinner />;
  }
  if (shown.length === 0) {
    return (
      <StateMessage
        icon="map-search-outline"
        title={t('picker.noMatch')}
        hint={t('picker.noMatchHint')}
      />
    );
  }
  return <PlaceList places={places} onPick={onPick} />;
}

/** A search by dong name, over the other ways to pick a neighbourhood. */
export function PlaceFinder({onPick, children}: Props): ReactElement {
  const {t} = useTranslation('market');
  const [typed, setTyped] = useState('');
  const {data: provinces} = useResource('regions');
  const query = typed.trim();
  return (
    <>
      {provinces?.some(region => region.sample) && <SampleNotice />}
      <SearchField
        label={t('picker.search')}
        value={typed}
        onChange={setTyped}
      />
      {query ? <Matches query={query} onPick={onPick} /> : null}
      {/* Hidden, not removed, so that a search keeps the dropdowns' choices. */}
      <View style={query ? styles.hidden : styles.others}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  others: {gap: space.md},
  hidden: {display: 'none'},
});
