/** Fonts and data. `use` names a translation; `terms` is the licence or the requested citation. */
export const CREDITS = [
  {
    name: 'Plus Jakarta Sans',
    use: 'font',
    terms: 'SIL Open Font License 1.1',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  { name: 'Ionicons', use: 'icons', terms: 'MIT', url: 'https://ionic.io/ionicons' },
  {
    name: 'OpenLigaDB',
    use: 'scores',
    terms: 'Open Database License (ODbL) 1.0',
    url: 'https://www.openligadb.de',
  },
  { name: 'openfootball', use: 'fixtures', terms: 'CC0 1.0', url: 'https://github.com/openfootball' },
  { name: 'holidays', use: 'holidays', terms: 'MIT', url: 'https://github.com/vacanza/holidays' },
  { name: 'Unicode CLDR', use: 'names', terms: 'Unicode License v3', url: 'https://cldr.unicode.org' },
  {
    name: '2024 Adult Compendium of Physical Activities',
    use: 'calories',
    terms: 'Herrmann et al.',
    url: 'https://pacompendium.com',
  },
] as const;
