import { MAX_NAME_LENGTH } from '@crossweight/core/records/fields';
import { getClassName } from '@crossweight/core/templates/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { RowGroup } from '../../components/common/ListRow';
import { MessageView } from '../../components/common/MessageView';
import { Notice } from '../../components/common/Notice';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section, SectionLabel } from '../../components/common/Section';
import { TextField } from '../../components/common/TextField';
import { ShareRow } from '../../components/sharing/ShareRow';
import { SnapshotContents } from '../../components/sharing/SnapshotContents';
import { loadShareSource, type ShareSource } from '../../db/shares/shareQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useShareActions } from '../../hooks/useShareActions';
import type { ScreenProps } from '../../navigation/types';

export function ShareSetupScreen({ route }: ScreenProps<'ShareSetup'>) {
  const { t } = useTranslation('sharing');
  const query = useLiveQuery(['vehicles', 'setups', 'shares'], loadShareSource, route.params.setupId);
  const templateId = query.data?.templateId;
  return (
    <ScreenLayout title={t('share.title')} subtitle={templateId && getClassName(templateId)}>
      <QueryView query={query}>{(source) => <ShareForm {...source} />}</QueryView>
    </ScreenLayout>
  );
}

function ShareForm({ setup, templateId, defaultName, activeShares }: ShareSource) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { createShare, isPending } = useShareActions();
  const [name, setName] = useState(defaultName.slice(0, MAX_NAME_LENGTH));
  const [includeNote, setIncludeNote] = useState(true);

  if (Object.keys(setup.values).length === 0) {
    return <MessageView icon="share-outline" title={t('share.empty.title')} message={t('share.empty.message')} />;
  }

  function submitShare() {
    return createShare({ setupId: setup.id, name: name.trim(), includeNote }, ({ code }) => {
      // On a slow connection the user may have left by now.
      if (navigation.isFocused()) navigation.replace('ShareCode', { code });
    });
  }

  return (
    <>
      <ScrollContent>
        <Notice icon="lock-closed-outline" message={t('share.explanation')} />
        {activeShares.length > 0 && (
          <Section title={t('share.existing')}>
            {activeShares.map((share) => (
              <ShareRow key={share.code} share={share} />
            ))}
          </Section>
        )}
        <SectionLabel title={t('share.preview')} />
        <TextField
          label={t('share.name')}
          placeholder={t('snapshot.unnamed')}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
        {setup.note !== '' && (
          <RowGroup>
            <CheckboxRow title={t('share.includeNote')} isChecked={includeNote} onChange={setIncludeNote} />
          </RowGroup>
        )}
        <SnapshotContents templateId={templateId} values={setup.values} note={includeNote ? setup.note : ''} />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('share.create')} isLoading={isPending} onPress={submitShare} />
      </ActionBar>
    </>
  );
}
