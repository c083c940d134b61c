import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../components/common/Icon';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ImportPanel } from '../../components/sync/ImportPanel';
import { useNotebookExport, type ExportKind } from '../../hooks/useNotebookExport';
import { usePalette } from '../../theme/themedStyles';

const EXPORT_OPTIONS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'notebook', icon: 'book-outline' },
  { kind: 'setups', icon: 'grid-outline' },
  { kind: 'laps', icon: 'stopwatch-outline' },
];

export function ExportDataScreen() {
  const { t } = useTranslation('sync');
  const palette = usePalette();
  const { exportFile, pendingKind } = useNotebookExport();
  return (
    <ScreenLayout title={t('export.title')}>
      <ScrollContent>
        <Section title={t('export.section')}>
          <RowGroup>
            {EXPORT_OPTIONS.map(({ kind, icon }) => (
              <ListRow
                key={kind}
                icon={icon}
                title={t(`export.${kind}.title`)}
                subtitle={t(`export.${kind}.subtitle`)}
                trailing={
                  pendingKind === kind ? (
                    <ActivityIndicator color={palette.accentText} aria-label={t('export.preparing')} />
                  ) : (
                    <Icon name="download-outline" color="accentText" />
                  )
                }
                onPress={() => exportFile(kind)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('import.section')}>
          <ImportPanel />
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
