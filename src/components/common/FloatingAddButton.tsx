import { createThemedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 60;
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + space.xl;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => unknown }) {
  const styles = useStyles();
  return <IconButton icon="add" color="onAccent" label={label} onPress={onPress} style={styles.button} />;
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: palette.accent,
    boxShadow: '0 6px 16px #00000033',
  },
}));
