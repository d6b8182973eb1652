import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '../routes/routes';
import { useStores } from '../state/useStores';

/** A new time zone restarts the app, so it waits until no editor is open and all is saved. */
export function useTimeZoneFollowing(): void {
  const { services, records, moment } = useStores();
  const navigation = useAppNavigation();

  useFocusEffect(
    useCallback(() => {
      async function follow(): Promise<void> {
        await records.save();
        // A widget or an alert may have opened a screen in the meantime.
        if (records.getState().saveFailed || !navigation.isFocused()) return;
        await services.clock.followTimeZone();
      }
      void follow();
      return moment.subscribe(follow);
    }, [services, records, moment, navigation]),
  );
}
