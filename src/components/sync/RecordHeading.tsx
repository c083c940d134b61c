import type { RecordType } from '@crossweight/core/records/recordTypes';
import { useTranslation } from 'react-i18next';
import type { DisplayedRecord } from '../../db/sync/versionReview';
import { AppText } from '../common/AppText';
import { getRecordLocation, getRecordTitle } from './describeRecord';

/** Shows only the type while `record` is loading or deleted. */
export function RecordHeading({ type, record }: { type: RecordType; record?: DisplayedRecord | null }) {
  const { t } = useTranslation('sync');
  const location = record && getRecordLocation(record);
  return (
    <>
      <AppText variant="heading">{record ? getRecordTitle(record) : t(`types.${type}`)}</AppText>
      {Boolean(location) && (
        <AppText variant="caption" color="muted">
          {location}
        </AppText>
      )}
    </>
  );
}
