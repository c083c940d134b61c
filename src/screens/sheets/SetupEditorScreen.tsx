import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '../../components/common/DraftNotice';
import { FormTextField } from '../../components/common/FormFields';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Row } from '../../components/common/Stack';
import { LoadValuesPicker } from '../../components/sheet/LoadValuesPicker';
import { SheetEditor } from '../../components/sheet/SheetEditor';
import { useBaseSetupActions } from '../../components/sheet/useBaseSetupActions';
import { useBaseSetupForm } from '../../components/sheet/useBaseSetupForm';
import { loadSetupEditorData, type SetupEditorData } from '../../db/setups/baseSetups';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/types';
import type { SheetView } from '../../stores/sheet/sheetState';

interface SetupEditorContentProps {
  data: SetupEditorData;
  initialView: SheetView;
  onOpenSetup: (setupId: string, view: SheetView) => void;
}

function SetupEditorContent({ data, initialView, onOpenSetup }: SetupEditorContentProps) {
  const { t } = useTranslation(['sheets', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useBaseSetupForm(data, initialView);
  const { editor, control } = form;
  const { saveSetup, openScreen, showMenu } = useBaseSetupActions(data, form, {
    onOpenSetup: (setupId) => onOpenSetup(setupId, editor.store.getState().view),
    onLoadValues: () => setIsPickerOpen(true),
  });
  // Once saved, the name is the title, and its field moves below the cards.
  const nameField = (
    <FormTextField
      control={control}
      name="name"
      label={t('editor.name')}
      selectTextOnFocus={!data.setup}
      onFocus={editor.clearSelection}
    />
  );

  return (
    <ScreenLayout
      width="wide"
      title={data.setup?.name ?? t('editor.newTitle')}
      subtitle={joinDetails(data.vehicle.name, editor.template.className)}
      actions={[
        { icon: 'share-outline', label: t('editor.share'), onPress: () => openScreen('ShareSetup') },
        { icon: 'ellipsis-horizontal', label: t('common:actions.more'), onPress: showMenu },
      ]}
    >
      <SheetEditor
        editor={editor}
        leadingContent={
          <>
            {form.isDraftRestored && <DraftNotice onDiscard={form.discardDetails} />}
            {!data.setup && nameField}
          </>
        }
        trailingContent={
          <>
            {data.setup && nameField}
            <FormTextField
              multiline
              control={control}
              name="note"
              label={t('editor.note')}
              placeholder={t('editor.notePlaceholder')}
              onFocus={editor.clearSelection}
            />
          </>
        }
        footer={
          <Row>
            <PillButton variant="outline" label={t('editor.assist')} onPress={() => openScreen('Assist')} />
            <PillButton fillsRow label={t('common:actions.save')} onPress={saveSetup} />
          </Row>
        }
      />
      {isPickerOpen && <LoadValuesPicker editor={editor} onClose={() => setIsPickerOpen(false)} />}
    </ScreenLayout>
  );
}

export function SetupEditorScreen({ route, navigation }: ScreenProps<'SetupEditor'>) {
  const { t } = useTranslation('sheets');
  const { vehicleId, setupId } = route.params;
  const query = useLiveQuery(['vehicles', 'setups'], loadSetupEditorData, vehicleId, setupId);
  const [initialView, setInitialView] = useState<SheetView>(0);

  function openSetup(nextSetupId: string, view: SheetView) {
    // A setup that was just saved has no changes to show.
    setInitialView(view === 'changed' ? 0 : view);
    navigation.setParams({ setupId: nextSetupId });
  }

  if (query.data)
    return (
      <SetupEditorContent
        key={setupId ?? vehicleId}
        data={query.data}
        initialView={initialView}
        onOpenSetup={openSetup}
      />
    );
  return (
    <ScreenLayout width="wide" title={t('editor.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
