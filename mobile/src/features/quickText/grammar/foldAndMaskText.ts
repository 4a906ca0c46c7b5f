const BASE_CHARACTERS: Record<string, string> = {
  ı: 'i',
  ß: 's',
  '’': "'",
  '‘': "'",
  '´': "'",
  '`': "'",
  '–': '-',
  '—': '-',
};

/** Links, addresses and quoted text, which always belong to the title. */
const VERBATIM_TEXT = /https?:\/\/\S+|www\.\S+|[\w.+-]+@[a-z][\w-]*\.\S+|["„“][^"„“”]*["“”]|[\ue000-\uf8ff]/g;

/**
 * Lowercases `text`, removes diacritics and masks verbatim text. The result has the length of `text`,
 * so that an index into one is valid in the other.
 */
export function foldAndMaskText(text: string): string {
  return text
    .replace(/[A-Z`\u00b4\u00c0-\u017f\u2013-\u2019]/g, (character) => {
      return BASE_CHARACTERS[character] ?? character.normalize('NFD').toLowerCase().charAt(0);
    })
    .replace(VERBATIM_TEXT, (match) => '_'.repeat(match.length));
}
