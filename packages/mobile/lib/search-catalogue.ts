interface Searchable {
  id: string;
  name: string;
  /** In lower case. */
  keywords: string;
}

/** The entries that hold every word: first the one whose id was typed, then those that start with the text. */
export function searchCatalogue<Entry extends Searchable>(entries: Entry[], text: string): Entry[] {
  const wanted = text.normalize('NFKC').trim().toLowerCase();
  const words = wanted.split(/\s+/);
  function rank({ id, name }: Entry): number {
    if (id.toLowerCase() === wanted) return 0;
    return [id, name].some((title) => title.toLowerCase().startsWith(wanted)) ? 1 : 2;
  }
  return entries
    .filter(({ keywords }) => words.every((word) => keywords.includes(word)))
    .sort((a, b) => rank(a) - rank(b));
}
