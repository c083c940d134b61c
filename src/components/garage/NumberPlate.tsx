import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MAX_LARGE_NUMBER_LENGTH = 3;

export function NumberPlate({ number }: { number: string | null }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      {number ? (
        <AppText
          variant={number.length > MAX_LARGE_NUMBER_LENGTH ? 'captionStrong' : 'number'}
          color="page"
          allowFontScaling={false}
          style={styles.number}
        >
          {number}
        </AppText>
      ) : (
        <Icon name="flag" size={22} color="page" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  plate: {
    minWidth: 56,
    maxWidth: 80,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.cell,
    backgroundColor: palette.text,
  },
  number: { maxWidth: '100%', textAlign: 'center' },
}));
