export function triggerPressHaptic(): void {
  // A browser's vibration is a buzz, too coarse for press feedback.
}
