import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays at the foot of the screen. */
  footer?: ReactNode;
}

/** A screen with a header, whose content fills the rest and does its own scrolling. */
export function FixedPage({ children, footer, ...header }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <View style={styles.column}>
        <Header {...header} />
        <View style={styles.body}>{children}</View>
        {footer}
      </View>
    </View>
  );
}

/** A screen of groups that scrolls, and keeps a focused field and its error above the keyboard. */
export function Page({
  children,
  scrollRef,
  ...rest
}: Props & { scrollRef?: Ref<KeyboardAwareScrollViewRef> }): ReactElement {
  const styles = useStyles();
  return (
    <FixedPage {...rest}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SIZE.touch}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.groups}
      >
        {children}
      </KeyboardAwareScrollView>
    </FixedPage>
  );
}

/** Gives loose content, such as a button, the same side margins as the text of a row. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column },
  body: { flex: 1 },
  groups: { gap: SIZE.groupGap, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  inset: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, gap: SIZE.groupGap },
}));
