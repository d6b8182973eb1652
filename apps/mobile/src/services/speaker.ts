export const AMBIENCES = ['river', 'rain', 'music'] as const;

export type Ambience = (typeof AMBIENCES)[number];

export interface Playback {
  pause(): void;
  resume(): void;
  stop(): void;
}

export interface Speaker {
  /** Stays quiet when the phone is set to silent. */
  playTear(): void;
  /** Sounds even when the phone is set to silent, because the user asked for it. */
  playAmbience(ambience: Ambience): Playback;
}
