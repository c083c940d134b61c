import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { FixedContent } from '../common/FixedContent';
import { ListContent } from '../common/ListContent';
import { ListRow } from '../common/ListRow';
import { MessageView } from '../common/MessageView';
import { Divider } from '../common/Panel';
import { SearchField } from '../common/SearchField';

const MIN_SEARCHABLE_COUNT = 9;

export interface ReviewOption {
  title: string;
  subtitle: string;
}

interface OptionListProps {
  question: string;
  hint: string;
  options: ReviewOption[];
  onSelect: (index: number) => void;
}

/** Asks which competitor, or which time column, the racer means. */
export function ReviewOptionList({ question, hint, options, onSelect }: OptionListProps) {
  const { t } = useTranslation('timing');
  const [searchText, setSearchText] = useState('');
  const matches = options
    .map((option, index) => ({ ...option, index }))
    .filter(({ title }) => title.toLowerCase().includes(searchText.trim().toLowerCase()));
  return (
    <>
      <FixedContent>
        <AppText variant="subtitle" role="heading">
          {question}
        </AppText>
        <AppText color="muted">{hint}</AppText>
        {options.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField label={t('review.search')} value={searchText} onChangeText={setSearchText} />
        )}
      </FixedContent>
      <ListContent
        key={searchText}
        data={matches}
        hasInputs
        isGapless
        emptyView={<MessageView icon="search" title={t('review.noMatch')} message={t('review.noMatchHint')} />}
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <Divider />}
            <ListRow title={item.title} subtitle={item.subtitle} onPress={() => onSelect(item.index)} />
          </>
        )}
      />
    </>
  );
}
