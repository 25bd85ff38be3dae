import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../ui';

const ARRIVAL_OPTIONS = [
  { label: '30 min', minutes: 30 },
  { label: '1 hour', minutes: 60 },
  { label: '2 hours', minutes: 120 },
  { label: 'Later', minutes: null },
];

/** Minutes until arrival; null for "Later", which sends no estimate; undefined while nothing is selected. */
export type ArrivalSelection = number | null | undefined;

interface ArrivalPickerProps {
  value: ArrivalSelection;
  onChange: (value: ArrivalSelection) => void;
}

export function ArrivalPicker({ value, onChange }: ArrivalPickerProps): ReactElement {
  return (
    <ChipRow wrap>
      {ARRIVAL_OPTIONS.map(({ label, minutes }) => (
        <Chip
          key={label}
          label={label}
          fill
          selected={minutes === value}
          onPress={() => onChange(minutes === value ? undefined : minutes)}
        />
      ))}
    </ChipRow>
  );
}
