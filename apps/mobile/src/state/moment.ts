import { localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { MS_PER_MINUTE } from '@mistleaf/almanac/days/durations';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import type { ReadableStore } from './readableStore';

interface MomentState {
  /** Right to the minute. */
  now: Date;
  today: Day;
  inFront: boolean;
}

/** The time that screens show. */
export interface Moment extends ReadableStore<MomentState> {
  /** Reads the clock each minute and on resume, until the returned function is called. */
  run(): () => void;
  /** While held, time stands still, so that a page cannot change under the finger. */
  setHeld(held: boolean): void;
}

export function createMoment({ clock, foreground }: Services): Moment {
  function readClock(): Pick<MomentState, 'now' | 'today'> {
    const now = clock.now();
    return { now, today: localDayOf(now) };
  }

  const { setState, ...store } = createStore<MomentState>(() => ({
    ...readClock(),
    inFront: true,
  }));
  let held = false;

  function catchUp(): void {
    const latest = readClock();
    const shown = store.getState();
    const moved = minuteOf(latest.now) !== minuteOf(shown.now) || latest.today !== shown.today;
    if (moved && !held) setState(latest);
  }

  function run(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function tick(): void {
      catchUp();
      timer = setTimeout(tick, MS_PER_MINUTE - (clock.now().getTime() % MS_PER_MINUTE));
    }

    function follow(inFront: boolean): void {
      clearTimeout(timer);
      if (inFront) tick();
      setState({ inFront });
    }

    follow(true);
    const stopListening = foreground.onChange(follow);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }

  function setHeld(value: boolean): void {
    held = value;
    catchUp();
  }

  return { ...store, run, setHeld };
}

function minuteOf(instant: Date): number {
  return Math.floor(instant.getTime() / MS_PER_MINUTE);
}
