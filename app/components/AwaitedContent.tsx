import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner, StateMessage} from './StateMessage';

interface Props {
  failed: boolean;
  onRetry: () => void;
}

/** Stands in for tips or Q&A of which the phone has no copy yet. */
export function AwaitedContent({failed, onRetry}: Props): ReactElement {
  const {t} = useTranslation(['content', 'common']);
  if (!failed) {
    return <Spinner />;
  }
  return (
    <StateMessage
      icon="wifi-off"
      title={t('offline.title')}
      hint={t('offline.hint')}
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  );
}
