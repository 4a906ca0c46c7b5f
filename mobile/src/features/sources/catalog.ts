import { selectLanguage } from '@/features/settings/profile';
import { foldText } from '@/lib/text/foldText';
import { DAY_MS } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import { catalogFailed, catalogReceived, catalogRequested } from './sourcesSlice';
import type { Catalog, Club, League } from './types';

/** Fetches the leagues and countries, unless the stored ones are in the app's language and newer than `maxAgeMs`. */
export function refreshCatalog(maxAgeMs = DAY_MS): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const { catalog, catalogRequest } = getState().sources;
    const language = selectLanguage(getState());
    const nowMs = services.clock.getNow();
    const isCurrent = catalog?.language === language && Math.abs(nowMs - catalog.fetchedAtMs) < maxAgeMs;
    if (isCurrent || catalogRequest === 'pending') return;

    dispatch(catalogRequested());
    const options = { params: { query: { lang: language } } };
    const [leagues, countries] = await Promise.all([
      api.GET('/sources/clubs', options),
      api.GET('/sources/holidays/countries', options),
    ]).catch(() => []);
    dispatch(
      leagues?.data && countries?.data
        ? catalogReceived({ language, fetchedAtMs: nowMs, leagues: leagues.data, countries: countries.data })
        : catalogFailed(),
    );
  };
}

export function findClubLeague(catalog: Catalog | null, clubId: string): League | undefined {
  return catalog?.leagues.find(({ clubs }) => clubs.some(({ id }) => id === clubId));
}

/** Also equates the German spellings "ue", "oe" and "ae" with the umlauts. */
function foldClubName(text: string): string {
  return foldText(text).replace(/([aou])e/g, '$1');
}

/** The clubs whose names or league contain every word of `query`, ignoring case, diacritics and punctuation. */
export function searchClubs(leagues: League[], query: string): { club: Club; league: League }[] {
  const words = foldClubName(query)
    .split(/[\s.'’-]+/)
    .filter(Boolean);
  return leagues.flatMap((league) =>
    league.clubs
      .filter(({ name, shortName, aliases }) => {
        const names = foldClubName([name, shortName, ...aliases, league.name].join(' '));
        return words.every((word) => names.includes(word));
      })
      .map((club) => ({ club, league })),
  );
}
