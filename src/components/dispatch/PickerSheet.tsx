import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../theme';
import { BottomSheet, ContentInsetContext, SearchField, type SheetProps } from '../ui';

interface PickerSheetProps extends Omit<SheetProps, 'onHidden'> {
  title: string;
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  footer?: ReactNode;
  /** A PagedList. */
  children: ReactNode;
}

/** A full-height sheet with a search field above a list. Closing it clears the search. */
export function PickerSheet({
  searchLabel,
  searchText,
  onSearchTextChange,
  children,
  ...sheetProps
}: PickerSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} scrollable={false} onHidden={() => onSearchTextChange('')}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChangeText={onSearchTextChange} />
      </View>
      <ContentInsetContext value={0}>{children}</ContentInsetContext>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
});
