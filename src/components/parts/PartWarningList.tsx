import { StyleSheet } from 'react-native';
import { listPartWarnings, PART_TABLES } from '../../db/parts/partSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { tones } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { LIFE_APPEARANCE } from './lifeAppearance';
import { describeWarning } from './partText';

/** Every worn part of a vehicle, each opening its detail screen. */
export function PartWarningList({ vehicleId }: { vehicleId: string }) {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const warnings = useLiveQuery(PART_TABLES, listPartWarnings, vehicleId, useToday()).data ?? [];
  if (warnings.length === 0) return null;

  return (
    <Column>
      {warnings.map((warning) => {
        const { tone, icon } = LIFE_APPEARANCE[warning.gauge.status];
        return (
          <Touchable
            key={warning.part.id}
            onPress={() => navigation.navigate('PartDetail', { partId: warning.part.id })}
            style={[styles.row, { backgroundColor: palette[tones[tone].background] }]}
          >
            <Icon name={icon} size={18} color={tone} />
            <AppText variant="captionStrong" color={tone} style={styles.message}>
              {describeWarning(warning)}
            </AppText>
            <Icon name="chevron-forward" size={16} color={tone} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: targetSize.minimum,
    padding: space.md,
    borderRadius: radius.cell,
  },
  message: { flex: 1 },
});
