import { useRef } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { triggerPressHaptic } from '../../device/haptics';
import { useSpaceKey } from '../../hooks/useSpaceKey';
import { i18n } from '../../i18n/i18n';
import { showSnackbar } from '../../stores/snackbarStore';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** While a returned promise is pending, further presses are ignored. A rejection shows an error snackbar. */
  onPress?: () => unknown;
}

export function Touchable({ style, onPress, role = 'button', ...pressableProps }: TouchableProps) {
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    triggerPressHaptic();
    try {
      await onPress?.();
    } catch (error) {
      console.error(error);
      showSnackbar(i18n.t('actionFailed'), { isError: true });
    } finally {
      isPendingRef.current = false;
    }
  }

  const spaceKeyProps = useSpaceKey(handlePress);

  return (
    <Pressable
      // VoiceOver has no trait for a tab.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
      {...(role !== 'button' && spaceKeyProps)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
