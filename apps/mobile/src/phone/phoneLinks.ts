import { Linking } from 'react-native';

import type { Links } from '../services/links';

export const phoneLinks: Links = {
  onOpen(listener) {
    void Linking.getInitialURL().then((link) => link && listener(link));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openPermissions: () => Linking.openSettings(),
};
