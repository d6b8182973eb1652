import { MS_PER_MINUTE } from '@mistleaf/almanac/days/durations';
import { useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Ambience, Playback } from '../../services/speaker';
import { useOnShow, useStores } from '../../state/useStores';

interface CalmMinute {
  running: boolean;
  /** From 0 to 1, on the UI thread. */
  progress: SharedValue<number>;
  start: (ambience: Ambience) => void;
}

/** The minute is timed by the clock, not by its animation, and it waits while the app is away. */
export function useCalmMinute(): CalmMinute {
  const { services, moment } = useStores();
  const onShow = useOnShow();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const remainingMs = useRef(MS_PER_MINUTE);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!playback || !onShow) return;
    const duration = remainingMs.current;
    const resumedAt = services.clock.now().getTime();
    const timer = setTimeout(() => setPlayback(null), duration);
    const letScreenSleep = services.wakeLock.hold();
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    playback.resume();
    moment.setHeld(true);
    return () => {
      remainingMs.current = duration - (services.clock.now().getTime() - resumedAt);
      clearTimeout(timer);
      letScreenSleep();
      cancelAnimation(progress);
      playback.pause();
      moment.setHeld(false);
    };
  }, [playback, onShow, progress, services, moment]);

  useEffect(() => {
    if (!playback) return;
    return () => {
      playback.stop();
      progress.set(0);
      remainingMs.current = MS_PER_MINUTE;
    };
  }, [playback, progress]);

  return {
    running: playback !== null,
    progress,
    start: (ambience) => setPlayback(services.speaker.playAmbience(ambience)),
  };
}
