import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { SIZE } from '../../theme/tokens';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../marks/Icon';
import { Row, RowValue, type RowProps } from './Row';

interface Props extends RowProps {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...row }: Props): ReactElement {
  return (
    <Tappable onPress={() => onPress()}>
      <Row {...row}>
        {value ? <RowValue>{value}</RowValue> : null}
        <Icon shape={ChevronRight} tone="softInk" size={SIZE.smallIcon} />
      </Row>
    </Tappable>
  );
}
