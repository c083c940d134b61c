import { buildExcerpt } from '@crossweight/core/search/excerpt';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SearchResults } from '../../db/search/searchNotebook';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { MessageView } from '../common/MessageView';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { describeSearchHits, type SearchHit, type SearchKind } from './searchHits';

interface SearchResultListProps {
  results: SearchResults;
  today: string;
  /** How many hits of each kind are shown. */
  limits: Record<SearchKind, number>;
  onShowMore: (kind: SearchKind) => void;
}

export function SearchResultList({ results, today, limits, onShowMore }: SearchResultListProps) {
  const { t } = useTranslation('insights');
  const hitsByKind = describeSearchHits(results, today);
  const kinds = (Object.keys(hitsByKind) as SearchKind[]).filter((kind) => hitsByKind[kind].length > 0);
  const emptyState = results.terms.length === 0 ? 'intro' : 'noMatch';
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {kinds.length === 0 && (
        <MessageView
          icon="search"
          title={t(`search.${emptyState}.title`)}
          message={t(`search.${emptyState}.message`)}
        />
      )}
      {kinds.map((kind) => (
        <Section key={kind} title={t(`search.sections.${kind}`)}>
          {hitsByKind[kind].slice(0, limits[kind]).map((hit) => (
            <SearchHitPanel key={hit.key} hit={hit} terms={results.terms} />
          ))}
          {hitsByKind[kind].length > limits[kind] && (
            <PillButton variant="link" label={t(`search.more.${kind}`)} onPress={() => onShowMore(kind)} />
          )}
        </Section>
      ))}
    </ScrollContent>
  );
}

function SearchHitPanel({ hit, terms }: { hit: SearchHit; terms: string[] }) {
  const navigation = useAppNavigation();
  const excerpt = buildExcerpt(hit.body, terms);
  return (
    <Panel onPress={() => hit.openHit(navigation)}>
      <Column gap="xs">
        <AppText variant="bodyStrong">{hit.title}</AppText>
        <AppText variant="caption" color="muted">
          {hit.details}
        </AppText>
        {excerpt.length > 0 && (
          <AppText variant="caption" numberOfLines={3}>
            {excerpt.map(({ text, isMatch }, index) =>
              isMatch ? (
                <AppText key={index} variant="captionStrong" color="accentText">{`${text} `}</AppText>
              ) : (
                `${text} `
              ),
            )}
          </AppText>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Keeps a message at the top, clear of the keyboard.
  content: { flexGrow: 0 },
});
