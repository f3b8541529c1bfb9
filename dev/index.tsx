import '@expo/metro-runtime';

import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DemoLabel } from './DemoLabel';
import { createDevServices } from './devServices';

const services = createDevServices();

function DevelopmentApp(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <DemoLabel apiBaseUrl={services.apiBaseUrl} />
    </>
  );
}

registerRootComponent(DevelopmentApp);
