import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '../services/secrets';

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecrets: Secrets = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, value) => setItemAsync(key, value, OPTIONS),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
