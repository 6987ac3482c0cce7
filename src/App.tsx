import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CopyPromptSheet } from './components/CopyPromptSheet';
import { Toast } from './components/Toast';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { loadRuntime, startRuntime, type AppDependencies, type Runtime } from './runtime';
import { LaunchScreen } from './screens/launch/LaunchScreen';

export function App({ device, config, createPushService }: AppDependencies) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void loadRuntime({ device, config, createPushService }).then(setRuntime);
  }, [device, config, createPushService]);

  useEffect(() => (runtime ? startRuntime(runtime) : undefined), [runtime]);

  if (!runtime) {
    return <LaunchScreen />;
  }
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <PersistQueryClientProvider
          client={runtime.queryClient}
          persistOptions={runtime.persistOptions}
        >
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <RootNavigator />
            <CopyPromptSheet />
            <Toast />
          </SafeAreaProvider>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
