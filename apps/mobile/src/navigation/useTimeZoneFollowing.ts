import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '../state/useStores';

/** A new time zone restarts the app, so it waits until no editor is open and all is saved. */
export function useTimeZoneFollowing(): void {
  const { services, records, moment } = useStores();

  useFocusEffect(
    useCallback(() => {
      async function follow(): Promise<void> {
        await records.save();
        if (!records.getState().saveFailed) await services.clock.followTimeZone();
      }
      void follow();
      return moment.subscribe(follow);
    }, [services, records, moment]),
  );
}
