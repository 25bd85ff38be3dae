/** Returns "1 photo" or "2 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` of a secondary line: "Plumbing · Milano". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns the upper-cased first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
