import type { Speaker } from '../services/speaker';

export const phoneSpeaker: Speaker = {
  playTear() {},
  playAmbience: () => ({ pause() {}, resume() {}, stop() {} }),
};
