import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { DateTimeSheet } from './DateTimeSheet';
import type { DateTimePickerProps } from './types';

// The library's Android component reopens its dialog on every render with new callbacks, which resets the selection.
function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <DateTimeSheet title={title} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
