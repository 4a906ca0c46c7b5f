const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/;

/** Reads digits with or without thousands separators: "1000", "1,000" or "1.000". Returns null for other text. */
export function parseWholeNumber(text: string): number | null {
  return WHOLE_NUMBER.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}
