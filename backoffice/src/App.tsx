import { QueryClient } from '@tanstack/react-query';
import { Admin, CustomRoutes, memoryStore, Resource } from 'react-admin';
import { Route } from 'react-router';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { AccessDeniedState, CrashState, LoadingState, NotFoundState } from './components/states';
import { i18nProvider } from './i18n';
import { Layout } from './layout/Layout';
import { SignInPage } from './layout/SignInPage';
import { SIGN_OUT_PATH, SignOutPage } from './layout/SignOutPage';
import { RESOURCES } from './resources';
import { theme } from './theme';

// Requests fail at once instead of pausing while offline, so that every failure is shown.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

// The default store would keep inbox searches in localStorage.
const store = memoryStore();

export function App() {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={store}
      theme={theme}
      darkTheme={null}
      layout={Layout}
      loginPage={SignInPage}
      loading={LoadingState}
      catchAll={NotFoundState}
      accessDenied={AccessDeniedState}
      error={CrashState}
    >
      {RESOURCES.map(({ name, pages }) => (
        <Resource key={name} name={name} {...pages} />
      ))}
      <CustomRoutes noLayout>
        <Route path={SIGN_OUT_PATH} element={<SignOutPage />} />
      </CustomRoutes>
    </Admin>
  );
}
