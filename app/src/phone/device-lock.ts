import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { DeviceLock } from '../services/device-lock';
import { folioSystem } from './folio-system';

export const phoneDeviceLock: DeviceLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  // iOS tells the app before it takes its picture, so there the lock's own cover is in time.
  hideInTaskSwitcher: async (isHidden) => {
    if (Platform.OS === 'android') await folioSystem().hideInTaskSwitcher(isHidden);
  },
};
