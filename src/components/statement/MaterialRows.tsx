import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { layout, spacing } from '../../theme';
import type { ReportLine } from '../../types/api';
import { describeLine } from '../report/lineText';
import { BottomSheet, Button, Divider, KeyValueRow } from '../ui';

const PREVIEW_LINE_COUNT = 6;

interface MaterialRowProps {
  line: ReportLine;
}

function MaterialRow({ line }: MaterialRowProps): ReactElement {
  const { title, detail, amount } = describeLine(line, useFormatters());
  return <KeyValueRow label={title} detail={detail ?? undefined} value={amount} />;
}

interface MaterialRowsProps {
  lines: ReportLine[];
  materialsCents: number;
}

/** Shows the first few `lines`, which keeps the total within reach. The whole list is virtualised, in a sheet. */
export function MaterialRows({ lines, materialsCents }: MaterialRowsProps): ReactElement {
  const { formatMoney } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const subtotal = <KeyValueRow label="Materials total" value={formatMoney(materialsCents)} />;
  return (
    <>
      {lines.slice(0, PREVIEW_LINE_COUNT).map((line) => (
        <MaterialRow key={line.id} line={line} />
      ))}
      {lines.length > PREVIEW_LINE_COUNT && (
        <Button
          label={`Show all ${lines.length} materials`}
          variant="outline"
          size="small"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {lines.length > 1 && subtotal}
      <BottomSheet
        visible={isSheetVisible}
        title="Materials"
        scrollable={false}
        footer={
          <>
            <Divider />
            {subtotal}
          </>
        }
        onClose={() => setIsSheetVisible(false)}
      >
        <FlatList
          tabIndex={0}
          data={lines}
          renderItem={({ item }) => <MaterialRow line={item} />}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
});
