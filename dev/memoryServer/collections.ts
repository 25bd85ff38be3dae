import type { Page } from '../../src/hooks/usePagedList';
import { HttpError } from './router';

const DEFAULT_PAGE_SIZE = 50;

/** Returns the page of `items` that the request's `cursor` and `limit` name. */
export function getPage<Item>(items: Item[], query: Record<string, string>): Required<Page<Item>> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}

export function matchesSearch(search: string | undefined, ...texts: (string | null)[]): boolean {
  return texts
    .join(' ')
    .toLowerCase()
    .includes(search?.toLowerCase() ?? '');
}

/** Returns the stored record, which the caller may modify, or answers 404. */
export function getById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new HttpError(404, { code: 'not_found', message: 'This no longer exists.' });
  }
  return item;
}

export function removeById<Item extends { id: string }>(items: Item[], id: string | undefined): void {
  items.splice(items.indexOf(getById(items, id)), 1);
}

export function addItem<Item>(items: Item[], item: Item): Item {
  items.unshift(item);
  return item;
}
