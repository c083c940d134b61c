import { formatShareCode } from '@crossweight/core/shares/shareCode';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showSnackbar } from '../../stores/snackbarStore';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Row } from '../common/Stack';
import { QrCode } from './QrCode';

export function ShareCodePanel({ code, link }: { code: string; link: string }) {
  const { t } = useTranslation('sharing');

  async function copyText(text: string, confirmation: string) {
    const isCopied = await setStringAsync(text);
    showSnackbar(isCopied ? confirmation : t('code.copyFailed'), { isError: !isCopied });
  }

  return (
    <Panel>
      <QrCode text={link} label={t('code.qrLabel')} />
      <AppText variant="title" selectable style={styles.code}>
        {formatShareCode(code)}
      </AppText>
      <AppText variant="caption" color="muted" style={styles.hint}>
        {t('code.hint')}
      </AppText>
      <Row>
        <PillButton
          variant="outline"
          fillsRow
          label={t('code.copyCode')}
          onPress={() => copyText(formatShareCode(code), t('code.codeCopied'))}
        />
        <PillButton
          variant="outline"
          fillsRow
          label={t('code.copyLink')}
          onPress={() => copyText(link, t('code.linkCopied'))}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 1.5 },
  hint: { textAlign: 'center' },
});
