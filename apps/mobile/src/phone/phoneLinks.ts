import { addEventListener, clearInitialURL, getLinkingURL, openSettings } from 'expo-linking';

import type { Links } from '../services/links';

export const phoneLinks: Links = {
  onOpen(listener) {
    function open(link: string): void {
      // Left in place, the link would open again whenever the app reloads.
      clearInitialURL();
      listener(link);
    }
    const subscription = addEventListener('url', ({ url }) => open(url));
    // `getInitialURL` misses the link when Android revives an app that it had stopped.
    const launchingLink = getLinkingURL();
    if (launchingLink) open(launchingLink);
    return () => subscription.remove();
  },
  openPermissions: openSettings,
};
