/** Joins the non-empty parts: "Used · 612,400 km · 6x4". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Reduces text to lowercase letters and digits, so that "D-MAX" equals "dmax". */
export function createMatchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function filterByLabel<Item extends { label: string }>(
  items: readonly Item[],
  searchText: string,
): Item[] {
  const searchKey = createMatchKey(searchText);
  return items.filter((item) => createMatchKey(item.label).includes(searchKey));
}
