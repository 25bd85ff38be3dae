import { parseISO, subDays } from 'date-fns';
import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatDay, formatIsoDay } from '../../utils/dates';
import { getRomeDay } from '../../utils/labour';
import { Chip, ChipRow, FieldError, SectionHeader } from '../ui';

const CLOCK_INTERVAL_MS = 60_000;
const EARLIEST_DATE = new Date(2000, 0, 1);

/** The `date` of the enclosing Formik form: today, yesterday or an earlier day. */
export function LabourDateField(): ReactElement {
  const [field, meta, helpers] = useField<string>('date');
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const today = parseISO(getRomeDay(useNow(CLOCK_INTERVAL_MS)));
  const recentDays = [today, subDays(today, 1)].map(formatIsoDay);
  const isEarlierDay = !recentDays.includes(field.value);

  return (
    <View style={styles.field}>
      <SectionHeader title="Date" variant="field" />
      <ChipRow wrap>
        {recentDays.map((day) => (
          <Chip
            key={day}
            label={formatDay(day, today)}
            selected={day === field.value}
            onPress={() => void helpers.setValue(day)}
          />
        ))}
        <Chip
          label={isEarlierDay ? formatDay(field.value, today) : 'Another day'}
          icon="calendar-outline"
          selected={isEarlierDay}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      </ChipRow>
      <FieldError message={meta.error} />
      {isPicking && (
        <DateTimePicker
          title="Day worked"
          mode="date"
          value={parseISO(field.value)}
          minimumDate={EARLIEST_DATE}
          maximumDate={today}
          onConfirm={(date) => {
            setIsPicking(false);
            void helpers.setValue(formatIsoDay(date));
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
