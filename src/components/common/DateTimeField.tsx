import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { PaletteNameContext, usePalette } from '../../theme/themedStyles';
import { AppText } from './AppText';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldFrame, useInputStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { ModalSheet } from './ModalSheet';
import { PillButton } from './PillButton';
import { Touchable } from './Touchable';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const DISPLAY_FORMATS = { date: 'MMM D, YYYY', time: 'h:mm A' };
/** A day without a daylight-saving transition, on which every time exists. */
const TIME_REFERENCE_DATE = '2020-01-15';

export function DateTimeField({ mode = 'date', value, onChange, isClearable, ...frameProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const paletteName = useContext(PaletteNameContext);
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  const selected = value ? dayjs(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`) : null;
  const displayText = selected?.format(DISPLAY_FORMATS[mode]) ?? t('notSet');

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = selected?.toDate() ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode, value: initialDate, onValueChange: (_event, date) => confirmDate(date) });
    } else {
      setPickerDate(initialDate);
    }
  }

  function closePicker() {
    setPickerDate(null);
  }

  function confirmDate(date: Date) {
    closePicker();
    onChange(dayjs(date).format(VALUE_FORMATS[mode]));
  }

  const clearButton = isClearable && selected && (
    <IconButton
      icon="close-circle"
      color="muted"
      label={t('actions.clear', { label: frameProps.label })}
      onPress={() => onChange('')}
    />
  );

  return (
    <FieldFrame {...frameProps} isFocused={pickerDate !== null} trailing={clearButton}>
      <Touchable aria-label={`${frameProps.label}, ${displayText}`} onPress={openPicker} style={inputStyles.input}>
        <AppText style={inputStyles.text}>{displayText}</AppText>
      </Touchable>
      {pickerDate && (
        <ModalSheet
          title={frameProps.label}
          onClose={closePicker}
          footer={<PillButton label={t('actions.done')} onPress={() => confirmDate(pickerDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={pickerDate}
            onValueChange={(_event, date) => setPickerDate(date)}
            themeVariant={paletteName}
            accentColor={palette.accentText}
            style={styles.picker}
          />
        </ModalSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
