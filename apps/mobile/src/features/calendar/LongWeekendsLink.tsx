import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/marks/Icon';
import { TightText } from '../../components/text/TightText';
import { useAppNavigation } from '../../routes/routes';
import { FONT, SIZE } from '../../theme/tokens';

export function LongWeekendsLink({ text, label }: { text: string; label: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      aria-label={label}
      onPress={() => navigation.navigate('LongWeekends')}
      style={styles.link}
    >
      <TightText variant="small" tone="accent" style={styles.text}>
        {text}
      </TightText>
      <Icon shape={ChevronRight} tone="accent" size={SIZE.smallIcon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: SIZE.touch,
    minHeight: SIZE.denseTouch,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { fontFamily: FONT.strong },
});
