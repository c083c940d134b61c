import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FixedContent } from '../../components/common/FixedContent';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { FilterChip } from '../../components/weekends/FilterChip';
import { WeekendCard } from '../../components/weekends/WeekendCard';
import { loadWeekendList, WEEKEND_LIST_TABLES } from '../../db/weekends/weekendList';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/types';

const INITIAL_ROW_LIMIT = 30;

export function WeekendsScreen({ navigation }: ScreenProps<'Weekends'>) {
  const { t } = useTranslation(['weekends', 'common']);
  const { refresh } = useSync();
  const today = useToday();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [season, setSeason] = useState<string | null>(null);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const query = useLiveQuery(WEEKEND_LIST_TABLES, loadWeekendList, vehicleId, season, rowLimit);
  const isFiltered = vehicleId !== null || season !== null;
  const emptyKey = isFiltered ? 'noMatches' : 'empty';

  return (
    <ScreenLayout title={t('common:tabs.WeekendsTab')} isTabRoot>
      <QueryView query={keepPreviousData(query)}>
        {({ weekends, vehicles, seasons }) => (
          <>
            {(seasons.length > 0 || isFiltered) && (
              <FixedContent>
                <ChipGroup label={t('filters.label')}>
                  <FilterChip
                    label={t('filters.vehicle')}
                    allLabel={t('filters.allVehicles')}
                    options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
                    value={vehicleId}
                    onChange={setVehicleId}
                  />
                  <FilterChip
                    label={t('filters.season')}
                    allLabel={t('filters.allSeasons')}
                    options={seasons.map((year) => ({ value: year, label: year }))}
                    value={season}
                    onChange={setSeason}
                  />
                </ChipGroup>
              </FixedContent>
            )}
            {weekends.length === 0 ? (
              <MessageView icon="flag-outline" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
            ) : (
              <ListContent
                key={`${vehicleId}:${season}`}
                data={weekends}
                keyExtractor={(weekend) => weekend.id}
                renderItem={({ item }) => <WeekendCard weekend={item} today={today} />}
                onEndReached={() => weekends.length === rowLimit && setRowLimit(2 * rowLimit)}
                onRefresh={refresh}
                hasFloatingButton
              />
            )}
          </>
        )}
      </QueryView>
      <FloatingAddButton label={t('add')} onPress={() => navigation.navigate('WeekendForm')} />
    </ScreenLayout>
  );
}
