import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { describeChange } from '@crossweight/core/setups/describe';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { getTrackStateLabel } from '@crossweight/core/templates/vocabulary';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import type { TimelineEntry } from '@crossweight/core/weekends/timeline';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { describeHandling } from '../../i18n/feedbackSummary';
import { joinDetails } from '../../i18n/joinDetails';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { UnsavedTag } from '../session/UnsavedTag';

const MAX_LISTED_CHANGES = 3;

interface SessionCardProps {
  entry: TimelineEntry;
  template: ClassTemplate;
  isFastest: boolean;
  isDuplicate: boolean;
  draftKeys: string[];
  onMenuPress: () => void;
}

export function SessionCard({ entry, template, isFastest, isDuplicate, draftKeys, onMenuPress }: SessionCardProps) {
  const { t } = useTranslation(['weekends', 'session']);
  const navigation = useAppNavigation();
  const preferences = useUnitPreferences();
  const { session, changes, firstRecorded, bestLapMs } = entry;
  const name = getSessionName(session);
  const details = joinDetails(
    changes.length > MAX_LISTED_CHANGES && t('detail.moreChanges', { count: changes.length - MAX_LISTED_CHANGES }),
    firstRecorded.length > 0 && t('detail.firstRecorded', { count: firstRecorded.length }),
    session.finishPosition !== null && t('detail.finish', { position: session.finishPosition }),
    session.trackState && getTrackStateLabel(template, session.trackState),
    describeHandling(template, entry.feedback),
  );

  return (
    <Panel style={styles.panel}>
      <Touchable style={styles.body} onPress={() => navigation.navigate('Session', { sessionId: session.id })}>
        <Row>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          {bestLapMs !== null && (
            <AppText variant="smallNumber" color={isFastest ? 'best' : 'text'}>
              {formatLapTime(bestLapMs)}
            </AppText>
          )}
        </Row>
        {changes.slice(0, MAX_LISTED_CHANGES).map((change) => (
          <AppText key={change.fieldKey} variant="captionStrong">
            {describeChange(change, preferences)}
          </AppText>
        ))}
        {details !== '' && (
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        )}
        {isDuplicate && (
          <Row>
            <Tag tone="warning" icon="copy-outline" label={t('session:duplicate')} />
          </Row>
        )}
        <UnsavedTag sessions={[session]} draftKeys={draftKeys} />
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={t('detail.sessionActions', { name })}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: 0, padding: 0 },
  body: { flex: 1, gap: 2, paddingVertical: space.lg, paddingLeft: space.lg },
  name: { flex: 1 },
  menuButton: { marginTop: space.xs },
});
