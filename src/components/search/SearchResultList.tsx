import { buildExcerpt } from '@crossweight/core/search/excerpt';
import { useTranslation } from 'react-i18next';
import type { SearchResults } from '../../db/search/searchNotebook';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../common/AppText';
import { ListContent } from '../common/ListContent';
import { MessageView } from '../common/MessageView';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { SectionLabel } from '../common/Section';
import { Column } from '../common/Stack';
import { describeSearchHits, type SearchHit, type SearchKind } from './searchHits';

type ListItem = { type: 'heading' | 'more'; kind: SearchKind } | { type: 'hit'; hit: SearchHit };

interface SearchResultListProps {
  results: SearchResults;
  today: string;
  /** How many hits of each kind are shown. */
  limits: Record<SearchKind, number>;
  onShowMore: (kind: SearchKind) => void;
}

function listSectionItems(kind: SearchKind, hits: SearchHit[], limit: number): ListItem[] {
  if (hits.length === 0) return [];
  const items: ListItem[] = [{ type: 'heading', kind }];
  for (const hit of hits.slice(0, limit)) items.push({ type: 'hit', hit });
  if (hits.length > limit) items.push({ type: 'more', kind });
  return items;
}

export function SearchResultList({ results, today, limits, onShowMore }: SearchResultListProps) {
  const { t } = useTranslation('insights');
  const hitsByKind = describeSearchHits(results, today);
  const kinds = Object.keys(hitsByKind) as SearchKind[];
  const emptyState = results.terms.length === 0 ? 'intro' : 'noMatch';

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'hit') return <SearchHitPanel hit={item.hit} terms={results.terms} />;
    if (item.type === 'heading') return <SectionLabel title={t(`search.sections.${item.kind}`)} />;
    return <PillButton variant="link" label={t(`search.more.${item.kind}`)} onPress={() => onShowMore(item.kind)} />;
  }

  return (
    <ListContent
      data={kinds.flatMap((kind) => listSectionItems(kind, hitsByKind[kind], limits[kind]))}
      keyExtractor={(item) => (item.type === 'hit' ? item.hit.key : item.type + item.kind)}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={
        <MessageView
          icon="search"
          title={t(`search.${emptyState}.title`)}
          message={t(`search.${emptyState}.message`)}
        />
      }
    />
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
