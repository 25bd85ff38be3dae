import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { getGreeting } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { CountTileRow, IconButton, SearchField, TabHeader } from '../ui';

interface JobsHeaderProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeSearchText: (text: string | null) => void;
  /** Count tiles, which the open search field replaces. */
  children: ReactNode;
}

export function JobsHeader({ searchText, onChangeSearchText, children }: JobsHeaderProps): ReactElement {
  const { displayName } = useCurrentUser();
  const now = useNow();
  const isSearching = searchText !== null;
  return (
    <TabHeader
      title="Jobs"
      overline={`${getGreeting(now)}, ${getFirstName(displayName)}`}
      right={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search'}
          color="inverse"
          onPress={() => onChangeSearchText(isSearching ? null : '')}
          style={styles.searchButton}
        />
      }
    >
      {isSearching ? (
        <SearchField
          label="Search jobs"
          placeholder="Building, work or job number"
          autoFocus
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      ) : (
        <CountTileRow>{children}</CountTileRow>
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  searchButton: { backgroundColor: colors.highlight },
});
