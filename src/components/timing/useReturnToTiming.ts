import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showSnackbar } from '../../stores/snackbarStore';

/** Returns the function that confirms a save and goes back to the session's Timing tab. */
export function useReturnToTiming(sessionId: string) {
  const navigation = useAppNavigation();
  return function returnToTiming(message: string) {
    showSnackbar(message);
    navigation.popTo('Session', { sessionId, tab: 'timing' });
  };
}
