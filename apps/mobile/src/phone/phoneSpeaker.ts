import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Ambience, Speaker } from '../services/speaker';

const TEAR_FILE: number = require('../../assets/sounds/tear.mp3');

const AMBIENCE_FILES: Record<Ambience, number> = {
  river: require('../../assets/sounds/river.mp3'),
  rain: require('../../assets/sounds/rain.mp3'),
  music: require('../../assets/sounds/music.mp3'),
};

/** Well after the sound of the tear has ended. */
const TEAR_OVER_MS = 3000;

/** `remove` only takes a player off the module's list. `release` frees it. */
function dispose(player: AudioPlayer): void {
  player.remove();
  player.release();
}

export const phoneSpeaker: Speaker = {
  playTear() {
    const player = createAudioPlayer(TEAR_FILE);
    void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).then(
      () => {
        player.play();
        setTimeout(() => dispose(player), TEAR_OVER_MS);
      },
    );
  },

  playAmbience(ambience) {
    const player = createAudioPlayer(AMBIENCE_FILES[ambience]);
    const modeSet = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const resume = (): void => void modeSet.then(() => player.play());
    resume();
    return {
      resume,
      pause: () => void modeSet.then(() => player.pause()),
      stop: () => void modeSet.then(() => dispose(player)),
    };
  },
};
