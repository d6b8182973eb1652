import { getRandomValues, subtle } from 'react-native-quick-crypto';

import type { Cipher } from '../services/cipher';
import { webCryptoCipher } from './webCryptoCipher';

/** The slow part, deriving the key, runs on a native thread. AES itself is one short native call. */
export const phoneCipher: Cipher = webCryptoCipher({ getRandomValues, subtle });
