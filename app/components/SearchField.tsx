import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {TOUCH_SIZE} from './theme';

interface Props {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

const MAX_QUERY_LENGTH = 50;

export const SearchField = memo(
  ({label, value, onChange}: Props): ReactElement => {
    const {t} = useTranslation();
    return (
      <Searchbar
        value={value}
        onChangeText={onChange}
        placeholder={label}
        aria-label={label}
        searchAccessibilityLabel={t('search')}
        clearAccessibilityLabel={t('clearSearch')}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        inputStyle={styles.input}
      />
    );
  },
);

const styles = StyleSheet.create({input: {minHeight: TOUCH_SIZE, minWidth: 0}});
