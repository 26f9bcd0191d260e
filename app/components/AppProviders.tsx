import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ServicesContext} from '../redux/hooks';
import {resourceQueries} from '../redux/slices/resourceQueries';
import type {AppStore} from '../redux/store';
import {createTranslator, deviceLanguage} from '../services/language';
import {NoticeProvider} from './Notices';
import {Spinner} from './StateMessage';
import {libraryThemes, palettes, SchemeContext} from './theme';
import {useAppInFront} from './useAppInFront';

interface Props {
  appStore: AppStore;
  children: ReactNode;
}

export function AppProviders({appStore, children}: Props): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [translator] = useState(() => createTranslator(deviceLanguage()));
  const inFront = useAppInFront();
  useEffect(() => {
    const {onFocus, onFocusLost} = resourceQueries.internalActions;
    appStore.store.dispatch(inFront ? onFocus() : onFocusLost());
  }, [appStore, inFront]);

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        style={[styles.fill, {backgroundColor: palettes[scheme].background}]}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <SafeAreaProvider>
          <I18nextProvider i18n={translator}>
            <ServicesContext value={appStore}>
              <Provider store={appStore.store}>
                <PaperProvider theme={libraryThemes[scheme].paper}>
                  <PersistGate
                    persistor={appStore.persistor}
                    loading={<Spinner />}>
                    <NoticeProvider>
                      <KeyboardAvoidingView
                        behavior="padding"
                        style={styles.fill}>
                        <NavigationContainer
                          theme={libraryThemes[scheme].navigation}>
                          {children}
                        </NavigationContainer>
                      </KeyboardAvoidingView>
                    </NoticeProvider>
                  </PersistGate>
                </PaperProvider>
              </Provider>
            </ServicesContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
