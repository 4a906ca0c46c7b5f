import { z } from 'zod';

const STORAGE_KEY = 'previewOptions';

const optionsSchema = z.object({
  /** Erases the preview's storage and starts with this data. `new` also shows the first-run screens. */
  data: z.enum(['new', 'empty', 'demo', 'years']).optional(),
  /** Local date and time at which the clock starts, such as 2027-01-11T14:40. */
  now: z.iso.datetime({ local: true }).optional(),
  /** `paused` holds the clock until `kadran.services.clock.advanceBy` is called. */
  clock: z.enum(['running', 'paused']).optional(),
  /** The phone's language. */
  language: z.enum(['de', 'en', 'tr']).optional(),
  theme: z.enum(['system', 'light', 'dark']).optional(),
  apiPort: z.string().optional(),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/**
 * Takes the options from the address and removes them from it. All but `data`, `now` and `theme`, which act once,
 * are remembered, so that a reload behaves like a restart of the app.
 */
export function readPreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const options = optionsSchema.parse(Object.fromEntries(url.searchParams));
  Object.keys(options).forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);

  if (options.data) localStorage.clear();
  const merged = {
    ...optionsSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}')),
    ...options,
  };
  const { clock, language, apiPort } = merged;
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ clock, language, apiPort }));
  return merged;
}
