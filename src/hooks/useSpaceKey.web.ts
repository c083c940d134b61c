/** Props that let the space bar activate a checkbox, radio or tab; react-native-web does so only for a button. */
export function useSpaceKey(onActivate: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onActivate();
    },
  };
}
