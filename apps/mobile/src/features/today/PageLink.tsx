import type { Day } from '@mistleaf/almanac/days/day';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../components/controls/Button';
import { Tappable } from '../../components/controls/Tappable';
import { Icon, type IconShape } from '../../components/marks/Icon';
import { Text, type Tone } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { SIZE, SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';

interface Props extends Action {
  icon?: IconShape;
  tone?: Tone;
  /** For a screen reader, when the label is not enough. */
  spoken?: string;
  /** A mark to show in place of an icon. */
  children?: ReactNode;
}

export function PageLink({ label, onPress, icon, tone, spoken, children }: Props): ReactElement {
  return (
    <Tappable aria-label={spoken} onPress={onPress} style={styles.link}>
      {icon ? <Icon shape={icon} tone={tone} size={SIZE.smallIcon} /> : children}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

export function CalmLink(): ReactElement {
  const navigation = useAppNavigation();
  return <PageLink icon={Wind} label={en.today.calm} onPress={() => navigation.navigate('Calm')} />;
}

export function MonthLink(): ReactElement {
  const navigation = useAppNavigation();
  const open = (): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { view: 'month' } });
  return <PageLink icon={CalendarDays} label={en.today.month} onPress={open} />;
}

/** Says how many plans the day has, since not all may be in view, and opens their list. */
export function PlansLink({ day, count }: { day: Day; count: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PageLink
      icon={ListChecks}
      label={`${count}`}
      spoken={en.today.showPlans(count)}
      onPress={() => navigation.navigate('DayList', { day })}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: SIZE.denseTouch,
    minHeight: SIZE.denseTouch,
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
