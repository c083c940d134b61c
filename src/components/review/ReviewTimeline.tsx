import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { GapBadge } from '../timing/GapBadge';
import type { ReviewStep } from './reviewContent';

export function ReviewTimeline({ steps }: { steps: ReviewStep[] }) {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      {steps.map((step, index) => (
        <TimelineStep key={step.sessionId} step={step} isLast={index === steps.length - 1} />
      ))}
      {steps.some(({ gap }) => gap?.verdict === 'trackChanged') && (
        <AppText variant="caption" color="muted" style={styles.legend}>
          {t('review.gapLegend')}
        </AppText>
      )}
    </Panel>
  );
}

function TimelineStep({ step, isLast }: { step: ReviewStep; isLast: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      {step.dayHeading !== null && (
        <AppText variant="label" role="heading" style={styles.dayHeading}>
          {step.dayHeading}
        </AppText>
      )}
      <Touchable style={styles.step} onPress={() => navigation.navigate('Session', { sessionId: step.sessionId })}>
        <Column gap="xs" style={styles.rail}>
          <View style={[styles.dot, step.isFastest && styles.fastestDot]} />
          {!isLast && <View style={styles.line} />}
        </Column>
        <Column gap="none" fills style={styles.body}>
          <Row gap="xs" wraps style={styles.heading}>
            <AppText variant="heading" style={styles.name}>
              {step.name}
            </AppText>
            <Row>
              {step.gap && <GapBadge gap={step.gap} />}
              <AppText variant="smallNumber" color={step.isFastest ? 'best' : 'text'}>
                {step.bestLap}
              </AppText>
            </Row>
          </Row>
          <DetailLine text={step.origin} color="muted" />
          {step.changes.map(({ description, note }) => (
            <AppText key={description} variant="captionStrong">
              {description}
              {note !== '' && <AppText variant="caption">{` · ${note}`}</AppText>}
            </AppText>
          ))}
          <DetailLine text={step.outcome} color="muted" />
          <DetailLine text={step.ratings} color="muted" />
          <DetailLine text={step.comment} color="text" />
        </Column>
      </Touchable>
    </>
  );
}

function DetailLine({ text, color }: { text: string; color: 'text' | 'muted' }) {
  if (text === '') return null;
  return (
    <AppText variant="caption" color={color}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { gap: 0, paddingBottom: space.xs },
  dayHeading: { paddingTop: space.xs, paddingBottom: space.sm },
  step: { flexDirection: 'row', gap: space.md, minHeight: targetSize.minimum },
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: space.md, height: space.md, borderRadius: radius.pill, backgroundColor: palette.accent },
  fastestDot: { backgroundColor: palette.best },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  body: { gap: 2, paddingBottom: space.md },
  heading: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  legend: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
}));
