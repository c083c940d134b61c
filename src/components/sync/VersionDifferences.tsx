import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { BLANK_TEXT } from '@crossweight/core/units/format';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../db/database';
import { restoreField, restoreSheetValues } from '../../db/sync/restoreVersion';
import { useWrite } from '../../hooks/useWrite';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Divider, Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { ComparedFieldRow } from '../compare/ComparedFieldRow';
import type { RecordDifferences } from './describeRecord';

interface VersionDifferencesProps {
  version: ReplacedVersion;
  differences: RecordDifferences;
}

/** What the record holds now beside what the version held, with a button to restore each value. */
export function VersionDifferences({ version, differences }: VersionDifferencesProps) {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();

  function renderRestoreButton(label: string, restoreValue: (transaction: Transaction) => Promise<void>) {
    return (
      <PillButton
        variant="link"
        label={t('replaced.restore')}
        aria-label={t('replaced.restoreField', { label })}
        onPress={() => runWrite(restoreValue)}
      />
    );
  }

  return (
    <>
      {differences.sheet.length > 0 && (
        <Panel>
          <Row>
            <AppText variant="label" style={styles.valueColumn}>
              {t('replaced.now')}
            </AppText>
            <AppText variant="label" style={styles.valueColumn}>
              {t('replaced.replaced')}
            </AppText>
            <View style={styles.actionColumn} />
          </Row>
          {differences.sheet.map(({ field, from, to }, index) => (
            <Fragment key={field.key}>
              {index > 0 && <Divider />}
              <ComparedFieldRow
                field={field}
                from={from}
                to={to}
                trailing={renderRestoreButton(field.label, (transaction) =>
                  restoreSheetValues(transaction, version, [field.key]),
                )}
              />
            </Fragment>
          ))}
        </Panel>
      )}
      {differences.fields.map(({ field, label, text, currentText }) => (
        <Panel key={field} role="group" aria-label={label} style={styles.fieldPanel}>
          <Row>
            <AppText variant="heading" style={styles.valueColumn}>
              {label}
            </AppText>
            {renderRestoreButton(label, (transaction) => restoreField(transaction, version, field))}
          </Row>
          <Row gap="md" style={styles.texts}>
            <Column gap="xs" fills>
              <AppText variant="label">{t('replaced.now')}</AppText>
              <AppText color="muted" selectable>
                {currentText || BLANK_TEXT}
              </AppText>
            </Column>
            <Column gap="xs" fills>
              <AppText variant="label">{t('replaced.replaced')}</AppText>
              <AppText selectable>{text || BLANK_TEXT}</AppText>
            </Column>
          </Row>
        </Panel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  valueColumn: { flex: 1 },
  actionColumn: { width: '32%' },
  fieldPanel: { gap: space.xs, paddingTop: space.xs },
  texts: { alignItems: 'flex-start' },
});
