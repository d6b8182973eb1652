import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/page/Notice';
import { en } from '../../locales/en';
import { themedStyles } from '../../theme/usePalette';
import { useNotice } from './useNotice';

/** Shows trouble with saving or with alerts under whichever screen is open. */
export function Notices({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useNotice();
  // The notice clears the home bar, so the screen above it need not.
  const insetsAbove = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={notice ? insetsAbove : insets}>
        {children}
      </SafeAreaInsetsContext>
      {notice ? (
        <View style={[styles.foot, { paddingBottom: insets.bottom }]}>
          <View style={styles.notice}>
            <Notice message={notice.message} action={notice.action} />
          </View>
          {notice.onClose ? (
            <IconButton
              icon={X}
              tone="softInk"
              label={en.alerts.dismiss}
              onPress={notice.onClose}
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.accentWash,
  },
  notice: { flex: 1 },
}));
