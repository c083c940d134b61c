import type { AssistSubject } from '@crossweight/core/assist/buildContext';
import { findCatalogEntry } from '@crossweight/core/templates/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadAssistSubject } from '../../db/assist/assistSubject';
import { TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { describeSubject } from '../../i18n/assistContext';
import type { IconButtonProps } from '../common/IconButton';
import { MessageView } from '../common/MessageView';
import { QueryView } from '../common/QueryView';
import { ScreenLayout } from '../common/ScreenLayout';

interface AssistSubjectLayoutProps {
  setupId: string;
  title: string;
  listActions?: (subject: AssistSubject) => IconButtonProps[];
  children: (subject: AssistSubject) => ReactNode;
}

/** A screen about one setup, of a class that this version knows. */
export function AssistSubjectLayout({ setupId, title, listActions, children }: AssistSubjectLayoutProps) {
  const { t } = useTranslation('assist');
  const query = useLiveQuery(TIMELINE_TABLES, loadAssistSubject, setupId);
  const loadedSubject = query.data ?? undefined;
  return (
    <ScreenLayout
      title={title}
      subtitle={loadedSubject && describeSubject(loadedSubject)}
      actions={loadedSubject && listActions?.(loadedSubject)}
    >
      <QueryView query={query}>
        {(subject) =>
          findCatalogEntry(subject.vehicle.templateId) ? (
            children(subject)
          ) : (
            <MessageView
              icon="cloud-download-outline"
              title={t('unknownClass.title')}
              message={t('unknownClass.message')}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
