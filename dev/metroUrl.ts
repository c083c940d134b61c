import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The address from which this bundle was loaded. */
export function getMetroUrl(): URL {
  return new URL(Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`);
}
