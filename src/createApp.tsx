import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/types/services';

/** The whole app, on the services that an entry hands in. */
export function createApp(services: Services): ComponentType {
  const routes = require.context('./app');
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
