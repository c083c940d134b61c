import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { useWindowDimensions } from 'react-native';

const RATINGS = [1, 2, 3, 4, 5];
/** Narrower than this, the end labels do not fit beside five targets. */
const MIN_INLINE_WIDTH = 385;

interface RatingScaleProps {
  label: string;
  value: number | null;
  /** Pressing the selected rating clears it. */
  onChange: (rating: number | null) => void;
}

export function RatingScale({ label, value, onChange }: RatingScaleProps) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const worstLabel = (
    <AppText variant="caption" color="muted">
      {t('feedback.worst')}
    </AppText>
  );
  const bestLabel = (
    <AppText variant="caption" color="muted">
      {t('feedback.best')}
    </AppText>
  );
  const scale = (
    <Row role="radiogroup" aria-label={label} gap="none" isSpread style={styles.scale}>
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : rating)}
            style={[styles.rating, isSelected && styles.selected]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'page' : 'text'}>
              {rating}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );

  if (width / fontScale >= MIN_INLINE_WIDTH)
    return (
      <Row gap="xs">
        {worstLabel}
        {scale}
        {bestLabel}
      </Row>
    );
  return (
    <Column gap="xs">
      {scale}
      <Row isSpread>
        {worstLabel}
        {bestLabel}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scale: { flexGrow: 1, maxWidth: 320, paddingHorizontal: 2 },
  rating: {
    minWidth: targetSize.minimum,
    minHeight: targetSize.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.text },
}));
