import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function triggerPressHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
