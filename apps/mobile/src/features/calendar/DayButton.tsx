import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';

import { Tappable, type TappableProps } from '../../components/controls/Tappable';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';

const SCREEN_READER_ACTIONS = [{ name: 'longpress', label: en.calendar.addOrStamp }];

interface Props extends TappableProps {
  day: Day;
  onHold: (day: Day) => void;
}

/** A tap opens the day's list, and a long press its sheet. */
export function DayButton({ day, onHold, ...rest }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('DayList', { day })}
      onLongPress={() => onHold(day)}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={() => onHold(day)}
      {...rest}
    />
  );
}
