import type { ShareSnapshot } from '@crossweight/core/records/share';
import { getTemplate } from '@crossweight/core/templates/templates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { ReadOnlySheet } from '../sheet/ReadOnlySheet';

/** The sharer's preview and the viewer render this same component. */
export const SnapshotContents = memo(function SnapshotContents({
  templateId,
  values,
  note,
}: Pick<ShareSnapshot, 'templateId' | 'values' | 'note'>) {
  const { t } = useTranslation('sharing');
  return (
    <>
      {note !== '' && (
        <Panel title={t('snapshot.note')}>
          <AppText selectable>{note}</AppText>
        </Panel>
      )}
      <ReadOnlySheet template={getTemplate(templateId)} values={values} />
    </>
  );
});
