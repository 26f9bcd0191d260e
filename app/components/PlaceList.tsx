import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {districtPathOf, dongNameOf, type Place} from '../models/Place';
import {AppText} from './AppText';
import {ListCard} from './ListCard';
import {space} from './theme';

interface Props {
  title?: string;
  places: Place[];
  onPick: (place: Place) => void;
}

export const PlaceList = memo(
  ({title, places, onPick}: Props): ReactElement | null => {
    if (places.length === 0) {
      return null;
    }
    return (
      <View style={styles.list}>
        {title ? (
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        ) : null}
        {places.map(({dongCode, label}) => {
          const place = {dongCode, label};
          return (
            <ListCard
              key={dongCode}
              title={dongNameOf(place)}
              detail={districtPathOf(place)}
              onPress={() => onPick(place)}
            />
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({list: {gap: space.sm}});
