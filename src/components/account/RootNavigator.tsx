import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { FONT_ASSETS } from '@/constants/typography';
import { useAuthController, useAuthState } from '@/hooks/account/useAuth';

/** Keeps the splash screen up until fonts and credentials load, then admits the state's routes. */
export function RootNavigator(): ReactElement | null {
  const authController = useAuthController();
  const authState = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = authState.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void authController.restoreSession();
    return () => void authController.dispose();
  }, [authController]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (authState.status === 'failed') throw authState.error;
  if (!isReady) return null;

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={authState.status === 'signed_in'}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(onboarding)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={authState.status === 'signed_out'}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={authState.status === 'deleting'}>
        <Stack.Screen name="deleting-account" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
