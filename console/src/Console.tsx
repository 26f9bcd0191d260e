import {QueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Admin, AppBar, Layout, Resource, type LayoutProps} from 'react-admin';
import {dataProvider} from './dataProvider';
import {i18nProvider} from './korean';
import {ads} from './resources/ads';
import {crashes} from './resources/crashes';
import {qa} from './resources/qa';
import {rates} from './resources/rates';
import {tips} from './resources/tips';
import {authProvider} from './signIn/authProvider';
import {SignInAgain} from './signIn/SignInAgain';
import {SignInPage} from './signIn/SignInPage';
import {theme} from './theme';

// A form is reset whenever its record is read anew. So no form opens on a
// remembered record, and the bar has no refresh button.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {gcTime: 0, retry: false, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});
const Bar = (): ReactElement => <AppBar color="primary" toolbar={false} />;

const Frame = ({children}: LayoutProps): ReactElement => (
  <Layout appBar={Bar}>
    {children}
    <SignInAgain />
  </Layout>
);

export const Console = (): ReactElement => (
  <Admin
    title="편집 콘솔"
    disableTelemetry
    requireAuth
    authProvider={authProvider}
    dataProvider={dataProvider}
    i18nProvider={i18nProvider}
    queryClient={queryClient}
    layout={Frame}
    loginPage={SignInPage}
    theme={theme}
    darkTheme={null}>
    {[tips, qa, ads, rates, crashes].map(resource => (
      <Resource key={resource.name} {...resource} />
    ))}
  </Admin>
);
