import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../components/page/Notice';
import { en } from '../../locales/en';
import { useStores } from '../../state/useStores';

const MESSAGES = { refused: en.calendar.overlayRefused, unreadable: en.calendar.overlayUnreadable };

/** Says why the phone's own calendar is missing. */
export function OverlayNotice(): ReactElement | null {
  const { overlayTrouble } = useStores();
  const trouble = useStore(overlayTrouble);
  if (!trouble) return null;
  const dismiss = (): void => overlayTrouble.setState(null);
  return <Notice message={MESSAGES[trouble]} action={{ label: en.common.ok, onPress: dismiss }} />;
}
