// The small parts of a phone. Each lets a test see what the app did, or play the user.
import type { Foreground } from '@mistleaf/mobile/src/services/foreground';
import type { Haptics } from '@mistleaf/mobile/src/services/haptics';
import type { Links } from '@mistleaf/mobile/src/services/links';
import type { Locator } from '@mistleaf/mobile/src/services/locator';
import type { Ambience, Speaker } from '@mistleaf/mobile/src/services/speaker';
import type { WakeLock } from '@mistleaf/mobile/src/services/wakeLock';

import { signal } from './signal';

export function fakeForeground(): Foreground & { set: (inFront: boolean) => void } {
  const { listen, send } = signal<boolean>();
  return { onChange: listen, set: send };
}

export function fakeLinks(): Links & { open: (link: string) => void; permissionsOpened: boolean } {
  const { listen, send } = signal<string>();
  const links = {
    onOpen: listen,
    open: send,
    permissionsOpened: false,
    async openPermissions(): Promise<void> {
      links.permissionsOpened = true;
    },
  };
  return links;
}

type Whereabouts = Awaited<ReturnType<Locator['locate']>>;

const HANGZHOU = { lat: 30.2741, lon: 120.1551 };

export function fakeLocator(): Locator & { answer: Whereabouts; asked: boolean } {
  return {
    answer: HANGZHOU,
    asked: false,
    async locate() {
      this.asked = true;
      return this.answer;
    },
  };
}

export function silentSpeaker(): Speaker & { tears: number; playing: Ambience | null } {
  return {
    tears: 0,
    playing: null,
    playTear() {
      this.tears += 1;
    },
    playAmbience(ambience) {
      const resume = (): void => void (this.playing = ambience);
      const silence = (): void => void (this.playing = null);
      resume();
      return { resume, pause: silence, stop: silence };
    },
  };
}

export function fakeHaptics(): Haptics & { felt: string[] } {
  const felt: string[] = [];
  return { felt, tick: () => felt.push('tick'), thud: () => felt.push('thud') };
}

export function fakeWakeLock(): WakeLock & { held: boolean } {
  return {
    held: false,
    hold() {
      this.held = true;
      return () => void (this.held = false);
    },
  };
}
