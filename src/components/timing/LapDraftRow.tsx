import { retypeLapDraft, type LapDraft, type LapDraftError } from '@crossweight/core/laps/lapDrafts';
import { useEffect, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { fontFamily, radius, space, targetSize, textSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';

const NUMBER_WIDTH = 68;

interface LapDraftRowProps {
  draft: LapDraft;
  error?: LapDraftError;
  shouldFocus: boolean;
  onFocus: () => void;
  onChange: (draft: LapDraft) => void;
  onSubmit: () => void;
}

export function LapDraftRow({ draft, error, shouldFocus, onFocus, onChange, onSubmit }: LapDraftRowProps) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const timeInputRef = useRef<TextInput>(null);
  const lap = draft.numberText;

  useEffect(() => {
    if (shouldFocus) timeInputRef.current?.focus();
  }, [shouldFocus]);

  return (
    // The key keeps a recycled row from handing its focus, and so the next keystroke, to another lap.
    <Column key={draft.id} gap="xs" style={styles.row}>
      <Row>
        <CellInput
          aria-label={t('editor.numberLabel', { row: draft.id + 1 })}
          inputMode="numeric"
          maxLength={6}
          value={draft.numberText}
          onChangeText={(numberText) => onChange({ ...draft, numberText })}
          style={[styles.number, error && error !== 'invalid_time' && styles.invalid]}
        />
        <CellInput
          ref={timeInputRef}
          aria-label={t('editor.timeLabel', { lap })}
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          maxLength={14}
          value={draft.timeText}
          onFocus={onFocus}
          onChangeText={(timeText) => onChange(retypeLapDraft(draft, timeText))}
          onSubmitEditing={onSubmit}
          style={[
            styles.time,
            !draft.isIncluded && styles.excluded,
            draft.doubt && styles.doubtful,
            error === 'invalid_time' && styles.invalid,
          ]}
        />
        <IconButton
          role="checkbox"
          aria-checked={draft.isIncluded}
          label={t('editor.includeLabel', { lap })}
          icon={draft.isIncluded ? 'checkbox' : 'square-outline'}
          color={draft.isIncluded ? 'accentText' : 'muted'}
          onPress={() => onChange({ ...draft, isIncluded: !draft.isIncluded })}
        />
      </Row>
      <FieldError message={error && t(`errors.${error}`)} />
      {draft.doubt && (
        <Row gap="xs">
          <Icon name="warning" size={14} color="warning" />
          <AppText variant="captionStrong" color="warning" style={styles.time}>
            {t(`doubts.${draft.doubt}`)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

export function LapDraftHeadings() {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.row}>
      <AppText variant="label" style={styles.number}>
        {t('editor.lapHeading')}
      </AppText>
      <AppText variant="label" style={[styles.time, styles.timeHeading]}>
        {t('editor.timeHeading')}
      </AppText>
      <AppText variant="label" style={styles.includeHeading}>
        {t('editor.includeHeading')}
      </AppText>
    </Row>
  );
}

function CellInput({ style, onFocus, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      autoComplete="off"
      selectionColor={palette.accent}
      maxFontSizeMultiplier={1.4}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, style, isFocused && styles.focused]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { paddingBottom: space.sm },
  input: {
    minHeight: targetSize.minimum,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    borderRadius: radius.cell,
    borderWidth: 1.5,
    borderColor: 'transparent',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: palette.well,
    color: palette.text,
    fontFamily: fontFamily.extraBold,
    fontSize: textSize.heading,
    fontVariant: ['tabular-nums'],
  },
  number: {
    width: NUMBER_WIDTH,
    paddingHorizontal: 0,
    textAlign: 'center',
    color: palette.muted,
    fontFamily: fontFamily.bold,
  },
  time: { flex: 1, minWidth: 0 },
  timeHeading: { paddingLeft: space.md },
  includeHeading: { minWidth: targetSize.minimum, textAlign: 'center' },
  excluded: { color: palette.muted, textDecorationLine: 'line-through' },
  doubtful: { borderColor: palette.warning },
  invalid: { borderColor: palette.negative },
  focused: { borderColor: palette.accent },
}));
