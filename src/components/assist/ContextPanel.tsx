import type { AssistContext } from '@crossweight/core/assist/context';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listContextDetails, summarizeContext } from '../../i18n/assistContext';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export function ContextPanel({ context }: { context: AssistContext }) {
  const { t } = useTranslation('assist');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.panel}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <Row isSpread>
          <AppText variant="label">{t('context.title')}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
        <AppText variant="caption" numberOfLines={isExpanded ? undefined : 4}>
          {summarizeContext(context)}
        </AppText>
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          {listContextDetails(context).map(({ title, lines }) => (
            <Column key={title} gap="xs">
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption">{lines.join('\n') || t('context.none')}</AppText>
            </Column>
          ))}
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { borderRadius: radius.card, backgroundColor: palette.well },
  summary: { gap: space.sm, padding: space.lg },
  details: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
