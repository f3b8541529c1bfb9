import Constants from 'expo-constants';
import { Platform } from 'react-native';

type DevSettings = {
  apiBaseUrl: string;
  /** `no_store` selects the production Billing. */
  billingOutcome: 'succeed' | 'cancel' | 'fail' | 'no_store';
};

export const IS_BROWSER = Platform.OS === 'web';

/** The server runs on the machine that serves the bundle. */
function getServerHostname(): string {
  if (IS_BROWSER) return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** In the browser, `localStorage['aplomb.dev.NAME']` overrides the setting NAME. */
function readOverride(name: keyof DevSettings): string | null {
  return IS_BROWSER ? localStorage.getItem(`aplomb.dev.${name}`) : null;
}

export function readDevSettings(): DevSettings {
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000;
  const billingOutcome =
    readOverride('billingOutcome') ?? process.env.EXPO_PUBLIC_DEV_BILLING_OUTCOME ?? 'succeed';

  return {
    apiBaseUrl: readOverride('apiBaseUrl') ?? `http://${getServerHostname()}:${apiPort}`,
    billingOutcome: billingOutcome as DevSettings['billingOutcome'],
  };
}
