import { ExpoRoot } from 'expo-router';

import type { Services } from '@/services/Services';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../../app')} />
    </AppProviders>
  );
}
