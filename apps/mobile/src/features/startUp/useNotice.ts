import { useState } from 'react';
import { useStore } from 'zustand';

import type { Action } from '../../components/controls/Button';
import { en } from '../../locales/en';
import type { Tables } from '../../state/tables';
import { useRecords, useStores, useTable } from '../../state/useStores';

interface Trouble {
  message: string;
  action: Action;
  onClose?: () => void;
}

/** The most pressing trouble, if there is any. */
export function useNotice(): Trouble | null {
  const withStorage = useStorageTrouble();
  const withAlerts = useAlertTrouble();
  return withStorage ?? withAlerts;
}

function useStorageTrouble(): Trouble | null {
  const records = useRecords();
  const saveFailed = useStore(records, (state) => state.saveFailed);
  const damagedCount = useStore(records, (state) => state.damagedCount);
  const [damageRead, setDamageRead] = useState(false);

  if (saveFailed) {
    const action = { label: en.common.tryAgain, onPress: records.save };
    return { message: en.trouble.saveFailed, action };
  }
  if (damagedCount === 0 || damageRead) return null;
  const action = { label: en.common.ok, onPress: () => setDamageRead(true) };
  return { message: en.trouble.damaged(damagedCount), action };
}

/** A refusal may be meant, so its notice can be put away until the events next change. */
function useAlertTrouble(): Trouble | null {
  const { alerts, services } = useStores();
  const trouble = useStore(alerts, (state) => state.trouble);
  const events = useTable('events');
  const [closedFor, setClosedFor] = useState<Tables['events']>();

  if (trouble === 'failed') {
    return {
      message: en.alerts.failed,
      action: { label: en.common.tryAgain, onPress: alerts.roll },
    };
  }
  if (trouble === null || closedFor === events) return null;
  return {
    message: en.alerts.refused,
    action: { label: en.alerts.allow, onPress: () => services.links.openPermissions() },
    onClose: () => setClosedFor(events),
  };
}
