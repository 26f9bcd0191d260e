import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Menu, TouchableRipple} from 'react-native-paper';
import {AppText} from './AppText';
import {FilledField} from './FilledField';
import {Icon, type IconName} from './Icon';
import {space, TOUCH_SIZE, useColors} from './theme';

interface Props<Option> {
  label: string;
  icon: IconName;
  /** With none, the dropdown is disabled. */
  options: Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
  loading: boolean;
  error?: string;
  hint?: string;
}

// Under half the window, so that the menu fits above or below any field.
const MENU_HEIGHT_SHARE = 0.42;

export function Dropdown<Option extends {code: string; name: string}>({
  options,
  value,
  onChange,
  loading,
  ...field
}: Props<Option>): ReactElement {
  const {t} = useTranslation(['market', 'common']);
  const colors = useColors();
  const {height} = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const [width, setWidth] = useState<number>();
  const disabled = options.length === 0;
  const shown = value?.name ?? t('picker.choose');
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <FilledField {...field} focused={open}>
        <TouchableRipple
          role="button"
          aria-label={`${field.label}: ${shown}`}
          aria-expanded={open}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={styles.grow}>
          <View style={[styles.row, disabled && styles.disabled]}>
            <AppText
              variant={value ? 'strong' : 'body'}
              color={value ? 'text' : 'muted'}
              style={styles.grow}>
              {shown}
            </AppText>
            {loading ? (
              <ActivityIndicator
                color={colors.accent}
                aria-label={t('common:loading')}
              />
            ) : (
              <Icon name="menu-down" />
            )}
          </View>
        </TouchableRipple>
      </FilledField>
      {/* Mounted only while open: a closed Menu can stick shut. */}
      {open && (
        <View style={styles.menuPlace}>
          <Menu
            visible
            anchor={ANCHOR}
            onDismiss={() => setOpen(false)}
            overlayAccessibilityLabel={t('picker.closeMenu')}
            style={{width}}
            contentStyle={[styles.menu, {borderColor: colors.line}]}>
            <ScrollView
              role="menu"
              persistentScrollbar
              style={{maxHeight: height * MENU_HEIGHT_SHARE}}>
              {options.map(option => (
                <TouchableRipple
                  key={option.code}
                  role="menuitem"
                  aria-label={option.name}
                  onPress={() => {
                    setOpen(false);
                    onChange(option);
                  }}>
                  <View style={[styles.row, styles.item]}>
                    <AppText style={styles.grow}>{option.name}</AppText>
                    {option.code === value?.code && (
                      <Icon name="check" color="accent" />
                    )}
                  </View>
                </TouchableRipple>
              ))}
            </ScrollView>
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 12,
  },
  disabled: {opacity: 0.5},
  item: {paddingLeft: space.md},
  menu: {borderWidth: 1},
  menuPlace: {position: 'absolute', left: 0, right: 0, bottom: 0},
  anchor: {height: 1},
});

const ANCHOR = <View style={styles.anchor} />;
