import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { useTranslation } from 'react-i18next';
import { loadVersionReview, REVIEW_TABLES } from '../../db/sync/versionReview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { formatTimestamp } from './formatTimestamp';
import { RecordHeading } from './RecordHeading';

export function ReplacedVersionPanel({ version: { versionId, type, reason, editedAt } }: { version: ReplacedVersion }) {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const today = useToday();
  const review = useLiveQuery(REVIEW_TABLES, loadVersionReview, versionId).data;
  return (
    <Panel onPress={() => navigation.navigate('ReplacedVersion', { versionId })}>
      <Row>
        <Column gap="none" fills>
          <RecordHeading type={type} record={review?.replaced} />
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Row wraps>
        <Tag
          tone="warning"
          icon={reason === 'deleted' ? 'trash' : 'git-compare'}
          label={t(`replaced.reasons.${reason}`)}
        />
        <AppText variant="caption" color="muted">
          {t('replaced.savedAt', { time: formatTimestamp(editedAt, today) })}
        </AppText>
      </Row>
    </Panel>
  );
}
