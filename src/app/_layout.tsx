import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/components/account/RootNavigator';
import { ToastHost } from '@/components/ui/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { AuthController } from '@/hooks/account/AuthController';
import { AuthContext } from '@/hooks/account/useAuth';
import { useDeviceStateSync } from '@/hooks/useDeviceStateSync';
import { createQueryClient } from '@/queries/queryClient';

export { CrashScreen as ErrorBoundary } from '@/components/ui/CrashScreen';

export default function RootLayout(): ReactElement {
  const services = useServices();
  const [authController] = useState(() => new AuthController(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  useDeviceStateSync();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={DarkTheme}>
          <QueryClientProvider client={signedOutQueryClient}>
            <AuthContext value={authController}>
              <StatusBar style="light" />
              <RootNavigator />
              <ToastHost />
            </AuthContext>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
