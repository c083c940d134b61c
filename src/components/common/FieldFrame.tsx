import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/themedStyles';
import { fontFamily, radius, space, textSize } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** A unit or an icon button. */
  trailing?: ReactNode;
  /** Takes an equal share of a `Row`. */
  fillsRow?: boolean;
}

/** The well around an input: its label, focus outline and error. */
export function FieldFrame({
  label,
  error,
  trailing,
  fillsRow,
  isFocused,
  children,
}: FieldFrameProps & { isFocused: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={fillsRow && styles.fillsRow}>
      <View style={[styles.well, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Column gap="none" fills>
          <AppText variant="label" aria-hidden style={styles.label}>
            {label}
          </AppText>
          {children}
        </Column>
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="captionStrong" color="negative" role="alert">
      {message}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fillsRow: { flex: 1, alignSelf: 'flex-start' },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: palette.well,
    backgroundColor: palette.well,
  },
  focused: { borderColor: palette.text },
  invalid: { borderColor: palette.negative },
  label: { paddingHorizontal: space.md, paddingTop: space.sm },
  trailing: { paddingRight: space.sm },
}));

const LABEL_OVERLAP = 24;

/** The input extends up over its label, so that the whole well is the touch target. */
export const useInputStyles = createThemedStyles((palette) => ({
  input: {
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: space.sm,
    paddingHorizontal: space.md,
    minHeight: 56,
  },
  text: {
    fontFamily: fontFamily.medium,
    fontSize: textSize.heading,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, marginTop: 0, paddingTop: space.xs, textAlignVertical: 'top' },
}));
