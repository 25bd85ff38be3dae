import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { ExtraLine } from '../../types/api';
import { MAX_EXTRA_LINE_COUNT } from '../../utils/statementForm';
import { AppText, Button, Icon, RowGroup, SectionHeader, Touchable } from '../ui';
import { ExtraLineRow } from './ExtraLineRow';
import { ExtraLineSheet } from './ExtraLineSheet';

interface ExtraLinesFieldProps {
  lines: ExtraLine[];
  onChange: (lines: ExtraLine[]) => void;
}

export function ExtraLinesField({ lines, onChange }: ExtraLinesFieldProps): ReactElement {
  const { formatMoney } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | null>(null);
  // Outlives `openSheet`, so that the sheet keeps its content while it closes.
  const [editedLine, setEditedLine] = useState<ExtraLine>();
  const isFull = lines.length >= MAX_EXTRA_LINE_COUNT;

  function editLine(line: ExtraLine): void {
    setEditedLine(line);
    setOpenSheet('edit');
  }

  function saveLines(newLines: ExtraLine[]): void {
    onChange(newLines);
    setOpenSheet(null);
  }

  return (
    <View style={styles.field}>
      <SectionHeader title="Extra lines (optional)" variant="field" />
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line, index) => (
            <Touchable
              key={index}
              aria-label={`Edit ${line.description}, ${formatMoney(line.amountCents)}`}
              onPress={() => editLine(line)}
              style={styles.row}
            >
              <View style={styles.line}>
                <ExtraLineRow line={line} />
              </View>
              <Icon name="chevron-forward" size={16} color="secondary" />
            </Touchable>
          ))}
        </RowGroup>
      )}
      <Button
        label="Add a charge or discount"
        icon="add"
        variant="outline"
        size="small"
        disabled={isFull}
        onPress={() => setOpenSheet('add')}
      />
      {isFull && (
        <AppText variant="secondary">A statement can have at most {MAX_EXTRA_LINE_COUNT} extra lines.</AppText>
      )}
      <ExtraLineSheet
        visible={openSheet === 'add'}
        onSave={(line) => saveLines([...lines, line])}
        onClose={() => setOpenSheet(null)}
      />
      <ExtraLineSheet
        visible={openSheet === 'edit'}
        line={editedLine}
        onSave={(savedLine) => saveLines(lines.map((line) => (line === editedLine ? savedLine : line)))}
        onRemove={() => saveLines(lines.filter((line) => line !== editedLine))}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.sm },
  line: { flex: 1, paddingVertical: spacing.sm },
});
