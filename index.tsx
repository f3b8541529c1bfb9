import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { startCrashReporter } from '@/services/crashReports/bugsnagCrashReporter';
import { createPhoneServices } from '@/services/phoneServices';
import { requireHttpsUrl } from '@/services/requireHttpsUrl';

const services = createPhoneServices({
  apiBaseUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  googleClientIds: {
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  },
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
});

function ProductionApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);
