import { format, parse } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { DateTimeSheet } from '../../src/services/device/DateTimeSheet';
import type { DateTimePickerProps } from '../../src/services/device/types';
import { colors, layout, radius, spacing, typography } from '../../src/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };

/** Like the native pickers, changes only the part of `value` that `mode` names. */
function applyInput(value: Date, mode: DateTimePickerProps['mode'], text: string): Date {
  const date = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
  const time = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
  return parse(`${date} ${time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
}

export function DateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const [isValid, setIsValid] = useState(true);
  const formatLimit = (limit?: Date): string | undefined =>
    limit && mode === 'date' ? format(limit, INPUT_FORMATS.date) : undefined;

  return (
    <DateTimeSheet
      title={title}
      canConfirm={isValid}
      onConfirm={() => onConfirm(applyInput(value, mode, text))}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={INPUT_LABELS[mode]}
        required
        value={text}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        onChange={({ target }) => {
          setText(target.value);
          setIsValid(target.validity.valid);
        }}
        style={inputStyle}
      />
    </DateTimeSheet>
  );
}

const inputStyle: CSSProperties = {
  height: layout.controlHeight,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.control,
  background: colors.card,
  color: colors.text,
  font: `${typography.body.fontSize}px system-ui`,
};
