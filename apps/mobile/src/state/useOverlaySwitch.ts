import { overlayTroubleOf, useOverlayTrouble } from './overlayTrouble';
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
  const stores = useStores();
  const { overlayOn } = useSettings();
  const trouble = useOverlayTrouble();

  async function setOn(on: boolean): Promise<void> {
    const refused = on && (await stores.services.phoneCalendar.requestAccess()) === 'denied';
    overlayTroubleOf(stores).setState(refused ? 'refused' : null);
    stores.records.changeSettings({ overlayOn: on && !refused });
  }

  return { on: overlayOn, refused: trouble === 'refused', setOn };
}
