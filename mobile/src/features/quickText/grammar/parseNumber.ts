import { joinWords } from './patterns';
import type { Grammar } from './types';

const FRACTION_VALUES: Record<string, number> = { '½': 0.5, '¼': 0.25, '¾': 0.75 };

function parseMorpheme(morpheme: string, grammar: Grammar): number {
  const [numerator, denominator = 1] = morpheme.replace(',', '.').split('/');
  return (
    grammar.numberValues[morpheme] ?? FRACTION_VALUES[morpheme] ?? Number(numerator) / Number(denominator)
  );
}

/** Sums the numbers in `text`: "1,5", "1 1/2", "kırk beş". Text without one is an article and has the value 1. */
export function parseNumber(text: string, grammar: Grammar): number {
  const words = joinWords(Object.keys(grammar.numberValues));
  const morphemes = text.match(new RegExp(`\\d/\\d|\\d*[.,]?\\d+|[½¼¾]|${words}`, 'g'));
  return morphemes?.reduce((sum, morpheme) => sum + parseMorpheme(morpheme, grammar), 0) ?? 1;
}

export function parseOptionalNumber(text: string | undefined, grammar: Grammar): number {
  return text === undefined ? 0 : parseNumber(text, grammar);
}
