import type { ShareSnapshot } from '@crossweight/core/records/share';
import { vehicleSchema } from '@crossweight/core/records/vehicle';
import { getClassName } from '@crossweight/core/templates/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copySnapshotToNewVehicle, copySnapshotToVehicle, type SnapshotCopy } from '../../db/shares/copySnapshot';
import { listCopyTargets } from '../../db/shares/shareQueries';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormFields';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { Column } from '../common/Stack';

const newVehicleSchema = vehicleSchema.pick({ name: true });
const NEW_VEHICLE_VALUES = { name: '' };

interface CopyToGarageSheetProps {
  snapshot: ShareSnapshot;
  onCopied: (copy: SnapshotCopy) => void;
  onClose: () => void;
}

/** Lists only vehicles of the snapshot's class, and offers to add one. */
export function CopyToGarageSheet({ snapshot, onCopied, onClose }: CopyToGarageSheetProps) {
  const { t } = useTranslation('sharing');
  const runWrite = useWrite();
  const query = useLiveQuery(['vehicles'], listCopyTargets, snapshot.templateId);
  const [hasChosenToAdd, setHasChosenToAdd] = useState(false);
  const { control, submitForm } = useDraftForm({
    draftKey: 'shareCopyVehicle',
    schema: newVehicleSchema,
    storedValues: NEW_VEHICLE_VALUES,
  });
  const className = getClassName(snapshot.templateId);

  function addVehicleAndCopy() {
    return submitForm(
      (transaction, { name }) => copySnapshotToNewVehicle(transaction, snapshot, name.trim()),
      onCopied,
    );
  }

  if (hasChosenToAdd || query.data?.length === 0) {
    const footer = <PillButton label={t('copy.addAndCopy')} onPress={addVehicleAndCopy} />;
    return (
      <ModalSheet title={t('copy.title')} onClose={onClose} footer={footer}>
        <AppText color="muted">{t(hasChosenToAdd ? 'copy.newVehicle' : 'copy.noVehicle', { className })}</AppText>
        <FormTextField control={control} name="name" label={t('copy.vehicleName')} autoCapitalize="words" />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet title={t('copy.title')} onClose={onClose}>
      <QueryView query={query}>
        {(vehicles) => (
          <Column gap="none">
            <AppText color="muted">{t('copy.pick')}</AppText>
            {vehicles.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="car-sport-outline"
                title={name}
                subtitle={className}
                onPress={() => runWrite((transaction) => copySnapshotToVehicle(transaction, snapshot, id), onCopied)}
              />
            ))}
            <ListRow icon="add" title={t('copy.addAnother')} onPress={() => setHasChosenToAdd(true)} />
          </Column>
        )}
      </QueryView>
    </ModalSheet>
  );
}
