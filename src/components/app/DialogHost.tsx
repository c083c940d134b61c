import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';
import { Column } from '../common/Stack';

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;

  if (dialog.kind === 'menu') {
    return (
      <ModalSheet title={dialog.title} onClose={closeDialog}>
        <Column gap="none">
          {dialog.actions.map(({ label, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              title={label}
              trailing={null}
              onPress={() => {
                closeDialog();
                return onPress();
              }}
              {...rowProps}
            />
          ))}
        </Column>
      </ModalSheet>
    );
  }

  const footer = (
    <>
      {dialog.buttons.map(({ onPress, ...buttonProps }, index) => (
        <PillButton
          key={index}
          onPress={() => {
            onPress();
            closeDialog();
          }}
          {...buttonProps}
        />
      ))}
      {dialog.buttons.length === 1 && (
        <PillButton variant="outline" label={t('actions.cancel')} onPress={closeDialog} />
      )}
    </>
  );
  return (
    <ModalSheet title={dialog.title} onClose={closeDialog} footer={footer}>
      {dialog.message !== undefined && <AppText color="muted">{dialog.message}</AppText>}
    </ModalSheet>
  );
}
