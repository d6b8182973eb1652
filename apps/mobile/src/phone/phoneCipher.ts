import type { Cipher } from '../services/cipher';

export const phoneCipher: Cipher = {};
