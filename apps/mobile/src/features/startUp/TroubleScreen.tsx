import { hide as hideSplash } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/page/EmptyState';
import { en } from '../../locales/en';
import { themedStyles } from '../../theme/usePalette';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function TroubleScreen({ title, message, onRetry }: Props): ReactElement {
  const styles = useStyles();
  useEffect(hideSplash, []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={message}
        action={{ label: en.common.tryAgain, onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.background },
}));
