import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const HOLD_DELAY_MS = 400;
const FIRST_INTERVAL_MS = 180;
const MIN_INTERVAL_MS = 50;
const INTERVAL_DECAY = 0.88;

interface StepButtonProps {
  direction: 'decrease' | 'increase';
  /** What the step does to the vehicle, such as "Softer". */
  effect?: string;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly, faster and faster, while held. */
export function StepButton({ direction, effect, onStep }: StepButtonProps) {
  const { t } = useTranslation('sheets');
  const styles = useStyles();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function repeatStep(intervalMs: number) {
    onStep();
    timerRef.current = setTimeout(() => repeatStep(Math.max(MIN_INTERVAL_MS, intervalMs * INTERVAL_DECAY)), intervalMs);
  }

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (
    <Touchable
      aria-label={[t(`stepper.${direction}`), effect].filter(Boolean).join(', ')}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => repeatStep(FIRST_INTERVAL_MS)}
      onPressOut={() => clearTimeout(timerRef.current)}
      style={[styles.button, effect !== undefined && styles.labeled]}
    >
      <Icon name={direction === 'increase' ? 'add' : 'remove'} size={effect === undefined ? 26 : 22} />
      {effect !== undefined && (
        <AppText variant="label" color="text" maxFontSizeMultiplier={1.2} style={styles.effect}>
          {effect}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: targetSize.main + space.xs,
    minHeight: targetSize.main + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.well,
    userSelect: 'none',
  },
  labeled: { width: 76, borderRadius: radius.card },
  effect: { textTransform: 'none', letterSpacing: 0, textAlign: 'center' },
}));
