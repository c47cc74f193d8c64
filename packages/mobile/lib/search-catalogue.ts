interface Searchable {
  id: string;
  name: string;
  /** In lower case. */
  keywords: string;
}

/** Text as it is compared in a search: full-width letters and digits count as plain ones, and case is ignored. */
export const searchText = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

/** The entries that hold every word: first the one whose id was typed, then those that start with the text. */
export function searchCatalogue<Entry extends Searchable>(entries: Entry[], text: string): Entry[] {
  const wanted = searchText(text);
  const words = wanted.split(/\s+/);
  function rank({ id, name }: Entry): number {
    if (id.toLowerCase() === wanted) return 0;
    return [id, name].some((title) => title.toLowerCase().startsWith(wanted)) ? 1 : 2;
  }
  return entries
    .filter(({ keywords }) => words.every((word) => keywords.includes(word)))
    .sort((a, b) => rank(a) - rank(b));
}
