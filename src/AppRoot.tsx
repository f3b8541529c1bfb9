import NetInfo from '@react-native-community/netinfo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

const routeContext = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

// The default reachability check would contact a third party's server. `configure` removes every
// listener, so it runs on import, before the entry point starts Bugsnag, which adds one.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
