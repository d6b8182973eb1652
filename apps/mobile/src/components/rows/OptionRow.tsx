import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Tappable } from '../controls/Tappable';
import { Icon } from '../marks/Icon';
import { Row, type RowProps } from './Row';

interface Props extends RowProps {
  chosen: boolean;
  onPress: () => void;
}

export function OptionRow({ chosen, onPress, ...row }: Props): ReactElement {
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={() => onPress()}>
      <Row {...row}>{chosen ? <Icon shape={Check} tone="accent" bold /> : null}</Row>
    </Tappable>
  );
}
