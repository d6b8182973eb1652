import type { ReactElement } from 'react';

import { Notice } from '../../components/page/Notice';
import { Group } from '../../components/rows/Group';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { en } from '../../locales/en';
import { useOverlaySwitch } from '../../state/useOverlaySwitch';
import { useServices } from '../../state/useStores';

export function OverlayGroup(): ReactElement {
  const { links } = useServices();
  const { on, refused, setOn } = useOverlaySwitch();
  return (
    <Group>
      <SwitchRow
        label={en.settings.overlay}
        detail={en.settings.overlayDetail}
        value={on}
        onChange={setOn}
      />
      {refused ? (
        <Notice
          message={en.calendar.overlayRefused}
          action={{ label: en.settings.openPermissions, onPress: links.openPermissions }}
        />
      ) : null}
    </Group>
  );
}
