import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { Services } from './services/services';
import { createStores } from './state/stores';
import { connectWidgets } from './widgets/connectWidgets';

export function startApp(services: Services): void {
  const stores = createStores(services);
  connectWidgets(stores);
  void preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <App stores={stores} />;
  });
}
