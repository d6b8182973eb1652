import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { en } from '../../locales/en';
import { useRecords } from '../../state/useStores';
import { themedStyles } from '../../theme/usePalette';

/** Shows a failed save or a damaged record under whichever screen is open. */
export function StorageNotices({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const saveFailed = useStore(records, (state) => state.saveFailed);
  const damagedCount = useStore(records, (state) => state.damagedCount);
  const [damageRead, setDamageRead] = useState(false);
  const showDamage = damagedCount > 0 && !damageRead;

  return (
    <View style={styles.screen}>
      {children}
      {saveFailed || showDamage ? (
        <SafeAreaView edges={['bottom']}>
          {saveFailed ? (
            <Notice
              message={en.trouble.saveFailed}
              action={{ label: en.common.tryAgain, onPress: records.save }}
            />
          ) : (
            <Notice
              message={en.trouble.damaged(damagedCount)}
              action={{ label: en.common.ok, onPress: () => setDamageRead(true) }}
            />
          )}
        </SafeAreaView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
