import { extractShareCode } from '@crossweight/core/shares/shareLink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import type { ScreenProps } from '../../navigation/types';

export function EnterShareCodeScreen({ navigation }: ScreenProps<'EnterShareCode'>) {
  const { t } = useTranslation('sharing');
  const [text, setText] = useState('');
  const [wasRejected, setWasRejected] = useState(false);
  const code = extractShareCode(text);

  function openShare() {
    setWasRejected(code === null);
    if (code === null) return;
    Keyboard.dismiss();
    navigation.navigate('SharedSetup', { code });
  }

  return (
    <ScreenLayout title={t('enter.title')}>
      <ScrollContent>
        <AppText color="muted">{t('enter.explanation')}</AppText>
        <TextField
          label={t('enter.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={openShare}
          error={wasRejected && code === null ? t('enter.invalid') : undefined}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('enter.open')} onPress={openShare} />
      </ActionBar>
    </ScreenLayout>
  );
}
