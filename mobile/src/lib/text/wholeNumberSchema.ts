import { z } from 'zod';

import { parseWholeNumber } from './parseWholeNumber';

type Range = Record<'minimum' | 'maximum', number>;

/** Reads a text field as a whole number within the range. `getMessage` is called in the current language. */
export function createWholeNumberSchema({ minimum, maximum }: Range, getMessage: (range: Range) => string) {
  const error = () => getMessage({ minimum, maximum });
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.int({ error }).min(minimum, { error }).max(maximum, { error }));
}
