import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {radius, space} from './theme';

/** Asks before the screen closes on changes that are not saved. */
export function LeaveGuard({active}: {active: boolean}): ReactElement | null {
  const {t} = useTranslation('calculators');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({data}) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  if (!leaving) {
    return null;
  }
  const stay = (): void => setLeaving(undefined);
  return (
    <Portal>
      <Dialog visible onDismiss={stay} style={styles.dialog}>
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <AppText variant="heading">{t('record.leaveTitle')}</AppText>
          <AppText>{t('record.leaveText')}</AppText>
          <ActionButton label={t('record.stay')} onPress={stay} />
          <ActionButton
            kind="text"
            label={t('record.leave')}
            onPress={() => {
              stay();
              navigation.dispatch(leaving);
            }}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {borderRadius: radius, maxHeight: '90%'},
  content: {padding: space.lg, paddingTop: 0, gap: 12},
});
