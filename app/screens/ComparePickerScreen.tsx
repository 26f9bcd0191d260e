import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotify} from '../components/Notices';
import {PlaceFinder} from '../components/PlaceFinder';
import type {Place} from '../models/Place';
import type {ScreenProps} from '../models/Routes';
import {useAppSelector} from '../redux/hooks';
import {marketChoices} from '../redux/slices/marketChoices';
import {useSave} from '../redux/useSave';

const isAmong = (places: Place[], {dongCode}: Place): boolean =>
  places.some(place => place.dongCode === dongCode);

export function ComparePickerScreen({
  navigation,
}: ScreenProps<'ComparePicker'>): ReactElement {
  const {t} = useTranslation('market');
  const save = useSave();
  const notify = useNotify();
  const {recent, compared} = useAppSelector(state => state.marketChoices);
  const saved = useAppSelector(state => state.savedRegions.items);

  function add(place: Place): void {
    if (isAmong(compared, place)) {
      notify({message: t('compare.already')});
      return;
    }
    void save(marketChoices.actions.compare(place));
    navigation.goBack();
  }
  return (
    <PlaceFinder
      submitLabel={t('compare.confirm')}
      shortlists={[
        {
          title: t('picker.recent'),
          places: recent.filter(place => !isAmong(compared, place)),
        },
        {
          title: t('compare.savedRegions'),
          places: saved.filter(
            place => !isAmong([...compared, ...recent], place),
          ),
        },
      ]}
      shortlistsFirst
      onPick={add}
    />
  );
}
