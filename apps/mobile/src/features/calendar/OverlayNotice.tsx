import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { en } from '../../locales/en';
import { overlayTroubleOf, useOverlayTrouble } from '../../state/overlayTrouble';
import { useStores } from '../../state/useStores';

const MESSAGES = { refused: en.calendar.overlayRefused, unreadable: en.calendar.overlayUnreadable };

/** Says why the phone's own calendar is missing. */
export function OverlayNotice(): ReactElement | null {
  const stores = useStores();
  const trouble = useOverlayTrouble();
  if (!trouble) return null;
  const dismiss = (): void => overlayTroubleOf(stores).setState(null);
  return <Notice message={MESSAGES[trouble]} action={{ label: en.common.ok, onPress: dismiss }} />;
}
