import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed `searchText` once typing pauses, and the empty string as soon as the field is cleared. */
export function useDebouncedSearch(searchText: string): string {
  const search = searchText.trim();
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), search ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [search]);

  return debouncedSearch;
}
