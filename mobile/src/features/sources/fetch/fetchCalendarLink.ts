import type { Services } from '@/services/Services';

import { parseCalendarFeed } from '../parseCalendarFeed';
import type { FetchResult, Validators } from '../types';
import { decodeFeed } from './decodeFeed';
import { downloadFeed } from './downloadFeed';
import { getImportRange, limitLine, limitTexts } from './eventLimits';

const MAX_SKIPPED_TITLE_COUNT = 10;

export async function fetchCalendarLink(
  { network, clock }: Services,
  url: string,
  requestKey: string,
  validators?: Validators,
): Promise<FetchResult & { feedName?: string }> {
  const download = await downloadFeed(
    network,
    url,
    validators?.requestKey === requestKey ? validators : undefined,
  );
  if (!download) return {};
  const feed = await parseCalendarFeed(await decodeFeed(download.bytes), getImportRange(clock.getNow()));
  return {
    feedName: feed.name ?? undefined,
    events: await limitTexts(feed.events),
    skippedTitles: feed.skippedTitles.slice(0, MAX_SKIPPED_TITLE_COUNT).map(limitLine),
    validators: { ...download.validators, requestKey },
  };
}
