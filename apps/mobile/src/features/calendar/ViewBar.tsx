import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { DoubleRule } from '../../components/marks/DoubleRule';
import { TightText } from '../../components/text/TightText';
import { en } from '../../locales/en';
import { useAppNavigation, type CalendarView } from '../../routes/routes';
import { SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { SettingChip } from './SettingChip';

const VIEWS: CalendarView[] = ['month', 'week', 'year'];

interface Props {
  view: CalendarView;
  onChange: (view: CalendarView) => void;
}

/** The three views and the calendar's actions. */
export const ViewBar = memo(function ViewBar({ view, onChange }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <ViewChoice view={view} onChange={onChange} />
        {view === 'month' ? (
          <SettingChip
            setting="showEventTitles"
            label={en.calendar.events}
            hint={en.calendar.eventsHint}
          />
        ) : null}
        <IconButton
          icon={Search}
          label={en.search.title}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon={Plus}
          label={en.quickAdd.title}
          onPress={() => navigation.navigate('QuickAdd')}
        />
      </View>
      <DoubleRule />
    </View>
  );
});

function ViewChoice({ view, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={en.calendar.view} style={styles.views}>
      {VIEWS.map((each) => (
        <Tappable
          key={each}
          role="radio"
          aria-checked={each === view}
          onPress={() => onChange(each)}
          style={styles.view}
        >
          <TightText
            variant={each === view ? 'label' : 'caption'}
            tone={each === view ? 'ink' : 'softInk'}
          >
            {en.calendar.views[each]}
          </TightText>
          {each === view ? <View style={styles.marker} /> : null}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', paddingLeft: SPACE.xs },
  views: { flex: 1, flexDirection: 'row' },
  view: {
    flexGrow: 1,
    minWidth: SIZE.denseTouch,
    maxWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    bottom: 0,
    left: SPACE.s,
    right: SPACE.s,
    height: 3,
    backgroundColor: palette.accent,
  },
}));
