import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { dotted } from '../../locales/words/dotted';
import { SPACE } from '../../theme/tokens';
import type { SnapshotProps } from '../snapshot';
import { Card } from './Card';
import { CENTRED, SHARE_OF_COLUMN } from './layout';
import { Label } from './lettering';

interface Props extends SnapshotProps {
  title: string;
  /** What a tap will do. */
  hint?: string;
}

/** Fills the rest of a card when there is nothing to list. */
export function Message({ snapshot: { palette }, title, hint }: Props): ReactElement {
  const style = { textAlign: 'center' } as const;
  return (
    <FlexWidget style={{ ...SHARE_OF_COLUMN, ...CENTRED, paddingHorizontal: SPACE.s }}>
      <Label text={title} color={palette.ink} size={13} lines={4} style={style} />
      {hint ? <Label text={hint} color={palette.accent} size={12} lines={2} style={style} /> : null}
    </FlexWidget>
  );
}

export function MessageCard({ link, ...message }: Props & { link: string }): ReactElement {
  return (
    <Card snapshot={message.snapshot} link={link} label={dotted(message.title, message.hint)}>
      <Message {...message} />
    </Card>
  );
}
