import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';
import {IconAction} from './IconAction';
import {useNotify} from './Notices';

/** Hands text to the system's share sheet. */
export function ShareAction({text}: {text: () => string}): ReactElement {
  const {t} = useTranslation('market');
  const notify = useNotify();
  async function share(): Promise<void> {
    try {
      await Share.share({message: text()});
    } catch (error) {
      // A browser also rejects when the user closes the sheet.
      if ((error as Error).name !== 'AbortError') {
        notify({message: t('share.failed')});
      }
    }
  }
  return (
    <IconAction
      icon="share-variant-outline"
      label={t('share.action')}
      onPress={share}
    />
  );
}
