import { useStore } from 'zustand';

import { useSettings, useStores } from './useStores';

interface OverlaySwitch {
  on: boolean;
  /** It is off because permission was refused or withdrawn. */
  refused: boolean;
  /** Turning it on asks for permission. */
  setOn(on: boolean): Promise<void>;
}

/** The setting that shows the phone's own calendar among the user's plans. */
export function useOverlaySwitch(): OverlaySwitch {
  const { services, records, overlayTrouble } = useStores();
  const { overlayOn } = useSettings();
  const trouble = useStore(overlayTrouble);

  async function setOn(on: boolean): Promise<void> {
    const refused = on && (await services.phoneCalendar.requestAccess()) === 'denied';
    overlayTrouble.setState(refused ? 'refused' : null);
    records.changeSettings({ overlayOn: on && !refused });
  }

  return { on: overlayOn, refused: trouble === 'refused', setOn };
}
