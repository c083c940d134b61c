import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssistHistoryEntry } from '../../db/assist/assistRequests';
import { useToday } from '../../hooks/useCurrentTime';
import { describeRequest } from '../../i18n/assistContext';
import { joinDetails } from '../../i18n/joinDetails';
import { useRequestStatus } from '../../stores/assistStore';
import { space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ModalSheet } from '../common/ModalSheet';
import { Column } from '../common/Stack';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { formatTimestamp } from '../sync/formatTimestamp';
import { RequestOutcome } from './RequestOutcome';

/** An earlier request. Pressing it shows the answer, read-only. */
export function RequestRow({ entry: { request, session } }: { entry: AssistHistoryEntry }) {
  const { t } = useTranslation('assist');
  const today = useToday();
  const status = useRequestStatus(request);
  const [isOpen, setIsOpen] = useState(false);
  const subjectName = session ? getSessionName(session) : t('baseSetup');
  const description = describeRequest(request);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Column gap="none" fills>
          <AppText numberOfLines={2}>{joinDetails(subjectName, description)}</AppText>
          <AppText variant="caption" color="muted">
            {formatTimestamp(Date.parse(request.createdAt), today)}
          </AppText>
        </Column>
        {status === 'failed' && <Tag label={t('history.failed')} tone="negative" />}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {isOpen && (
        <ModalSheet title={subjectName} onClose={() => setIsOpen(false)}>
          <AppText color="muted">{description}</AppText>
          <RequestOutcome template={getTemplate(String(request.prompt.templateId))} request={request} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: targetSize.minimum, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
