import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Cake from 'lucide-react-native/icons/cake';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';

import { Page } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { LinkRow } from '../../components/rows/LinkRow';
import { en } from '../../locales/en';
import type { TabProps } from '../../routes/routes';
import { useServices } from '../../state/useStores';

const TOOL_GROUPS = [
  [
    { route: 'Album', icon: Mountain },
    { route: 'Cards', icon: Mail },
    { route: 'Games', icon: Puzzle },
  ],
  [
    { route: 'Anniversaries', icon: Cake },
    { route: 'LunarConverter', icon: Moon },
    { route: 'DateCalculator', icon: CalendarRange },
    { route: 'AgeCalculator', icon: Hourglass },
    { route: 'UnitConverter', icon: ArrowLeftRight },
  ],
] as const;

export function ToolsScreen({ navigation }: TabProps<'Tools'>): ReactElement {
  const { AdBanner } = useServices();
  return (
    <Page title={en.common.tabs.Tools} left={null} footer={<AdBanner />}>
      {TOOL_GROUPS.map((group) => (
        <Group key={group[0].route}>
          {group.map(({ route, icon }) => (
            <LinkRow
              key={route}
              icon={icon}
              label={en.tools.names[route]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Group>
      ))}
    </Page>
  );
}
