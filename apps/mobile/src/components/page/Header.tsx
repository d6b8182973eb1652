import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { SIZE, SPACE } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { useTextScale } from '../text/Text';
import { TightText } from '../text/TightText';

export interface HeaderProps {
  title: string;
  /** Takes the place of the Back button. A tab, which has no way back, may pass null. */
  left?: ReactNode;
  right?: ReactNode;
}

/** In points, at the usual text size: a button's one short word, such as "Save". */
const WORD_WIDTH = 42;

export function Header({ title, left = <BackButton />, right }: HeaderProps): ReactElement {
  const minWidth = WORD_WIDTH * useTextScale() + 2 * SPACE.l;
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth }]}>{left}</View>
      <TightText role="heading" variant="title" style={styles.title}>
        {title}
      </TightText>
      <View style={[styles.side, styles.right, { minWidth }]}>{right}</View>
    </View>
  );
}

function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon={ChevronLeft} label={en.common.back} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
