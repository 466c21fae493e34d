import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PromptHost, ToastHost } from './components/ui';
import { useAccountStore } from './context/account';
import { restoreLogin } from './context/login';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { queryClient } from './offline/queryCache';
import { installAdapters, type PlatformAdapters } from './platform/adapters';
import { CrashBoundary } from './providers/CrashBoundary';
import { startRecovery } from './providers/recovery';
import { SignedInProvider } from './providers/SignedInProvider';
import { SignInFlow } from './screens/SignIn/SignInFlow';
import { setApiUrl } from './services/client';
import { fontFiles } from './theme/fontFiles';
import { palette } from './theme/tokens';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: PlatformAdapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const { isRestored, account } = useAccountStore();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    installAdapters(adapters);
    setApiUrl(apiUrl);
    // A login that cannot be read leads to sign-in, and not to a splash screen that never ends.
    restoreLogin().catch(() => useAccountStore.setState({ isRestored: true }));
    return startRecovery();
  }, [apiUrl, adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <CrashBoundary>
              {account ? (
                <SignedInProvider key={account.user.id} account={account}>
                  <SignedInNavigator />
                </SignedInProvider>
              ) : (
                <SignInFlow />
              )}
            </CrashBoundary>
            <PromptHost />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
