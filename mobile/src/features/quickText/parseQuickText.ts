import { englishGrammar } from './grammar/english';
import { extractTitle } from './grammar/extractTitle';
import { foldAndMaskText } from './grammar/foldAndMaskText';
import { germanGrammar } from './grammar/german';
import { matchFields } from './grammar/matchFields';
import { resolveSchedule, type Schedule } from './grammar/resolveSchedule';
import { turkishGrammar } from './grammar/turkish';

const GRAMMARS = { en: englishGrammar, de: germanGrammar, tr: turkishGrammar };

/** Longer input is pasted prose; it becomes the title without being parsed. */
const MAX_PARSED_LENGTH = 300;

export interface QuickTextOptions {
  now: Date;
  language: keyof typeof GRAMMARS;
}

export interface ParsedQuickText extends Schedule {
  /** The text that is not a length, date or time. Empty if there is none. */
  title: string;
}

/**
 * Extracts a length, a date and a time from `text`. The grammar of another supported language applies if `text`
 * contains one of its keywords and it yields a shorter title than the grammar of `language`.
 */
export function parseQuickText(text: string, { now, language }: QuickTextOptions): ParsedQuickText {
  const normalizedText = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (normalizedText.length > MAX_PARSED_LENGTH) {
    return { title: normalizedText, durationMin: null, date: null, time: null };
  }

  const foldedText = foldAndMaskText(normalizedText);
  const appGrammar = GRAMMARS[language];
  const otherGrammars = Object.values(GRAMMARS).filter(
    (grammar) => grammar !== appGrammar && grammar.keywords.test(foldedText),
  );
  return [appGrammar, ...otherGrammars]
    .map((grammar) => {
      const matches = matchFields(foldedText, { grammar, now });
      return {
        title: extractTitle(normalizedText, matches.maskedText),
        ...resolveSchedule(matches, { grammar, now }),
      };
    })
    .reduce((best, result) => (result.title.length < best.title.length ? result : best));
}
