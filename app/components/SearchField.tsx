import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {TOUCH_SIZE, useColors} from './theme';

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
    const colors = useColors();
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
        placeholderTextColor={colors.muted}
        inputStyle={[styles.input, {color: colors.text}]}
      />
    );
  },
);

const styles = StyleSheet.create({input: {minHeight: TOUCH_SIZE, minWidth: 0}});
