import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';

export function BestLapHero({ bestLapMs, children }: { bestLapMs: number; children: ReactNode }) {
  const { t } = useTranslation('timing');
  return (
    <View role="group" aria-label={t('result.bestLap')} style={styles.hero}>
      <AppText variant="label">{t('result.bestLap')}</AppText>
      <AppText variant="hero" color="best" numberOfLines={1} adjustsFontSizeToFit>
        {formatLapTime(bestLapMs)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: space.xs },
});
