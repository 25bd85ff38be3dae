import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from './Chip';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { TextField } from './TextField';

const MAX_REASON_LENGTH = 1000;

interface ReasonSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'confirmDisabled' | 'cancelLabel' | 'children'
> {
  presets: readonly string[];
  /** Label of the free-text field. */
  fieldLabel?: string;
  /** Blocks the confirm button while the reason is empty. */
  required?: boolean;
  /** Receives the selected preset and the trimmed free text, joined by a full stop. */
  onConfirm: (reason: string) => void;
}

/** Asks for a reason. What was entered survives closing the sheet and a failed confirmation. */
export function ReasonSheet({
  presets,
  fieldLabel = 'Reason',
  required = false,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const [selectedPreset, setSelectedPreset] = useState<string>();
  const [text, setText] = useState('');
  const reason = [selectedPreset, text.trim()].filter(Boolean).join('. ');
  const isMissing = required && reason === '';
  const excessLength = reason.length - MAX_REASON_LENGTH;
  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel={null}
      confirmDisabled={isMissing || excessLength > 0}
      onConfirm={() => onConfirm(reason)}
    >
      <ChipRow wrap>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            selected={preset === selectedPreset}
            onPress={() => setSelectedPreset(preset === selectedPreset ? undefined : preset)}
          />
        ))}
      </ChipRow>
      <TextField
        label={required ? fieldLabel : `${fieldLabel} (optional)`}
        placeholder={selectedPreset ? 'Add details if you like' : 'Or write your own'}
        hint={isMissing ? 'Choose one above or write your own to continue.' : undefined}
        error={excessLength > 0 ? `Use at most ${MAX_REASON_LENGTH} characters (${excessLength} too many).` : undefined}
        multiline
        value={text}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}
