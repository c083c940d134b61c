import { formatDate, toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { formatShareCode } from '@crossweight/core/shares/shareCode';
import { useTranslation } from 'react-i18next';
import type { ShareSummary } from '../../db/shares/shareQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useShareActions } from '../../hooks/useShareActions';
import { joinDetails } from '../../i18n/joinDetails';
import { ListRow, RowGroup } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';

export function ShareRow({ share: { code, name, createdAt, status } }: { share: ShareSummary }) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const today = useToday();
  const { revokeShare, isPending } = useShareActions();
  return (
    <RowGroup>
      <Row>
        <Column fills>
          <ListRow
            title={name || t('snapshot.unnamed')}
            subtitle={joinDetails(
              formatShareCode(code),
              status === 'ending' ? t('mine.ending') : formatDate(toCalendarDate(createdAt), today),
            )}
            icon="qr-code-outline"
            trailing={null}
            onPress={() => navigation.navigate('ShareCode', { code })}
          />
        </Column>
        {status === 'revoked' ? (
          <Tag label={t('mine.revoked')} />
        ) : (
          <PillButton
            variant="link"
            label={t('revoke.action')}
            aria-label={t('revoke.label', { code: formatShareCode(code) })}
            isLoading={isPending}
            onPress={() => revokeShare(code)}
          />
        )}
      </Row>
    </RowGroup>
  );
}
