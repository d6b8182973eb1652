import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../locales/en';
import { useAppNavigation } from '../routes/routes';
import { SIZE, TIGHT_TEXT_SCALE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Takes the place of the Back button. A tab, which has no way back, may pass null. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left = <BackButton />, right }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>{right}</View>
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
  title: { maxWidth: '56%' },
});
