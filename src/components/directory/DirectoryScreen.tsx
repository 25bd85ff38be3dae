import type { ComponentProps, ReactElement, ReactNode } from 'react';

import type { PagedListResult } from '../../hooks/usePagedList';
import {
  CardListSkeleton,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  type ButtonAction,
} from '../ui';

type EmptyStateProps = ComponentProps<typeof EmptyState>;

interface DirectoryFilter {
  title: string;
  /** Shown when no item passes the filter. */
  emptyState: EmptyStateProps;
  onClear: () => void;
}

interface DirectoryScreenProps<Item> {
  header: ReactNode;
  list: PagedListResult<Item>;
  renderItem: (item: Item) => ReactElement;
  /** The number of items without search or filter, once it is known. */
  totalCount: number | undefined;
  searchField: ComponentProps<typeof SearchField>;
  /** The debounced text that `list` was requested with. */
  search: string;
  filter: DirectoryFilter | undefined;
  addAction: ButtonAction;
  /** Shown with `addAction` until the first item is added. */
  emptyState: EmptyStateProps;
}

/** A tab that lists the administrator's buildings or suppliers, with search, one filter and a button to add one. */
export function DirectoryScreen<Item extends { id: string }>({
  header,
  list,
  renderItem,
  totalCount,
  searchField,
  search,
  filter,
  addAction,
  emptyState,
}: DirectoryScreenProps<Item>): ReactElement {
  const hasNoItems = totalCount === 0 && list.items.length === 0;
  return (
    <Screen header={header} floatingAction={!hasNoItems && <FloatingButton {...addAction} />}>
      <PagedList
        {...list}
        getKey={(item) => item.id}
        renderItem={renderItem}
        searchText={search}
        skeleton={<CardListSkeleton hasTags />}
        header={
          (!hasNoItems || searchField.value !== '') && (
            <>
              <SearchField {...searchField} />
              {filter && <SectionHeader title={filter.title} action={{ label: 'Show all', onPress: filter.onClear }} />}
            </>
          )
        }
        empty={
          filter && !hasNoItems ? (
            <EmptyState {...filter.emptyState} />
          ) : (
            <EmptyState {...emptyState} action={addAction} />
          )
        }
      />
    </Screen>
  );
}
