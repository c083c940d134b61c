import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';
import { Row } from '../common/Stack';
import { TextField } from '../common/TextField';

interface PasteSheetProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => unknown;
  onClose: () => void;
}

export function PasteSheet({ text, onChangeText, onSubmit, onClose }: PasteSheetProps) {
  const { t } = useTranslation('timing');
  return (
    <ModalSheet
      title={t('upload.paste')}
      onClose={onClose}
      footer={
        <Row>
          <PillButton
            variant="outline"
            icon="clipboard-outline"
            label={t('paste.fromClipboard')}
            onPress={async () => onChangeText((await getStringAsync()) || text)}
          />
          <PillButton fillsRow label={t('upload.read')} disabled={text.trim() === ''} onPress={onSubmit} />
        </Row>
      }
    >
      <AppText color="muted">{t('paste.hint')}</AppText>
      <TextField
        multiline
        numberOfLines={8}
        label={t('paste.label')}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
      />
    </ModalSheet>
  );
}
