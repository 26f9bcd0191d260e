import {useNavigation} from '@react-navigation/native';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../redux/hooks';
import {crashDetails} from '../services/crashDetails';
import {Page} from './Page';
import {StateMessage} from './StateMessage';

function CrashedScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasScreenBelow = (navigation.getState()?.index ?? 0) > 0;
  return (
    <Page>
      <StateMessage
        icon="alert-circle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={
          hasScreenBelow
            ? {label: t('crash.goBack'), onPress: () => navigation.goBack()}
            : {label: t('retry'), onPress: onRetry}
        }
      />
    </Page>
  );
}

class Catcher extends Component<
  {onCrash: (error: unknown) => void; children: ReactNode},
  {crashed: boolean}
> {
  state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <CrashedScreen onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

/** Keeps a screen's crash to that screen, and tells the backend of it. */
export function CrashBoundary({children}: {children: ReactNode}): ReactElement {
  const {api, store} = useServices();
  function report(error: unknown): void {
    const {deviceId} = store.getState().install;
    api.reportCrash({deviceId, ...crashDetails(error)}).catch(() => undefined);
  }
  return <Catcher onCrash={report}>{children}</Catcher>;
}
