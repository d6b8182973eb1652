import { paintingIdOf } from '@mistleaf/almanac/dailyPage/dailyPage';
import { inscriptionFor } from '@mistleaf/almanac/paintings/inscriptionFor';
import { StatusBar } from 'expo-status-bar';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/controls/Button';
import { optionsOf } from '../../components/controls/fieldProps';
import { Segmented } from '../../components/controls/Segmented';
import { useMeasuredSize } from '../../components/layout/useMeasuredSize';
import { InscriptionMark } from '../../components/painting/InscriptionMark';
import { en } from '../../locales/en';
import type { ScreenProps } from '../../routes/routes';
import { AMBIENCES, type Ambience } from '../../services/speaker';
import { markSeen } from '../../state/dailyPages';
import { useRecords, useToday } from '../../state/useStores';
import { useLiveLook } from '../../state/useWeather';
import { withOpacity } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';
import { SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { FloatingButton } from './FloatingButton';
import { PannedPainting } from './PannedPainting';
import { useCalmMinute } from './useCalmMinute';

const SOUNDS = optionsOf(AMBIENCES, en.calm.sounds);

export function CalmScreen({ navigation }: ScreenProps<'Calm'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [view, measure] = useMeasuredSize();
  const records = useRecords();
  // Midnight must not show tomorrow's painting before its page is torn.
  const [day] = useState(useToday());
  const look = useLiveLook();
  const paintingId = paintingIdOf(day);
  const [ambience, setAmbience] = useState<Ambience>(look.condition === 'rain' ? 'rain' : 'river');
  const { running, progress, start } = useCalmMinute();
  const passed = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const freeSide = inscriptionFor(paintingId, look).side === 'left' ? 'flex-end' : 'flex-start';

  useEffect(() => markSeen(records, day, look), [records, day, look]);

  return (
    <View onLayout={measure} style={styles.screen}>
      <StatusBar style={look.light === 'day' ? 'dark' : 'light'} />
      <PannedPainting paintingId={paintingId} look={look} view={view} progress={progress} />
      <View style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        {running ? null : (
          <InscriptionMark paintingId={paintingId} look={look} viewWidth={view.width} />
        )}
        <View style={[styles.close, { alignSelf: freeSide }]}>
          <FloatingButton icon={X} label={en.calm.leave} onPress={navigation.goBack} />
        </View>
        {running ? (
          <View accessible role="progressbar" aria-label={en.calm.running} style={styles.minute}>
            <Animated.View style={[styles.passed, passed]} />
          </View>
        ) : (
          <View style={styles.controls}>
            <View style={styles.sounds}>
              <Segmented
                label={en.calm.sound}
                options={SOUNDS}
                value={ambience}
                onChange={setAmbience}
              />
            </View>
            <Button icon={Play} label={en.calm.start} onPress={() => start(ambience)} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: MATERIALS.paintingPaper },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  close: { margin: SPACE.m },
  controls: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
  },
  sounds: { flexGrow: 1 },
  minute: {
    width: 120,
    height: 3,
    margin: SPACE.l,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: withOpacity(palette.surface, 0.8),
  },
  passed: { flex: 1, transformOrigin: 'left', backgroundColor: palette.accent },
}));
