import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { LanguageProvider } from './components/app/LanguageProvider';
import { ThemeProvider } from './components/app/ThemeProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { getRuntime } from './tasks/getRuntime';
import { startMonitoring } from './tasks/startMonitoring';
import { synchronizeRecords } from './tasks/synchronizeRecords';

export function App({ services }: { services: Services }): ReactElement | null {
  const runtime = getRuntime(services);
  const [hasReadStorage, setHasReadStorage] = useState(false);

  useEffect(() => {
    synchronizeRecords(runtime).then(() => setHasReadStorage(true));
    return startMonitoring(runtime);
  }, [runtime]);

  // The native window shows the launch colour until the language and theme are known.
  if (!hasReadStorage) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <ThemeProvider>
          <LanguageProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </LanguageProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
