import { ExpoRoot } from 'expo-router';

import { RuntimeProvider } from '@/providers/RuntimeProvider';
import type { AppServices } from '@/services/app-services';

const routeContext = require.context('../app');

export function App({ services }: { services: AppServices }) {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
