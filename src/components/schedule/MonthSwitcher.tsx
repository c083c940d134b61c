import { addMonths } from '@crossweight/core/schedule/months';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';

interface MonthSwitcherProps {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, currentMonth, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation('schedule');
  return (
    <Row gap="none">
      <Column fills>
        <AppText variant="heading" role="heading" aria-live="polite">
          {dayjs(month).format('MMMM YYYY')}
        </AppText>
      </Column>
      {month !== currentMonth && (
        <PillButton variant="link" label={t('month.today')} onPress={() => onChange(currentMonth)} />
      )}
      <IconButton icon="chevron-back" label={t('month.previous')} onPress={() => onChange(addMonths(month, -1))} />
      <IconButton icon="chevron-forward" label={t('month.next')} onPress={() => onChange(addMonths(month, 1))} />
    </Row>
  );
}
