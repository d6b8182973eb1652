import type { PhoneItem } from '@mistleaf/almanac/agenda/phoneItem';
import type { DayRange } from '@mistleaf/almanac/days/ranges';
import { useEffect, useState } from 'react';

import type { Stores } from './stores';
import { useInFront, useSettings, useStores } from './useStores';

const NONE: readonly PhoneItem[] = [];

/** Never rejects. If permission has been withdrawn, it turns the overlay off. */
async function readItems(stores: Stores, range: DayRange): Promise<readonly PhoneItem[]> {
  const { services, records, overlayTrouble } = stores;
  const answer = await services.phoneCalendar.items(range).catch(() => null);
  if (answer === 'denied') {
    overlayTrouble.setState('refused');
    records.changeSettings({ overlayOn: false });
    return NONE;
  }
  overlayTrouble.setState(answer ? null : 'unreadable');
  return answer ?? NONE;
}

/** The phone calendar's items while the overlay is on, read again whenever the app comes back. */
export function usePhoneItems({ from, to }: DayRange): readonly PhoneItem[] {
  const stores = useStores();
  const { overlayOn } = useSettings();
  const inFront = useInFront();
  const [items, setItems] = useState(NONE);

  useEffect(() => {
    if (!overlayOn || !inFront) return;
    let wanted = true;
    void readItems(stores, { from, to }).then((read) => {
      if (wanted) setItems(read);
    });
    return () => {
      wanted = false;
    };
  }, [stores, overlayOn, inFront, from, to]);

  return overlayOn ? items : NONE;
}
