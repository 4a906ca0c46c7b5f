import { searchClubs } from './catalog';
import type { League } from './types';

const LEAGUE: League = {
  id: 'league',
  name: 'First League',
  countryName: 'Country',
  hasFeed: true,
  hasLiveFeed: false,
  attribution: null,
  clubs: [
    { id: 'koln', name: '1. FC Köln', shortName: 'Köln', aliases: ['Cologne'] },
    { id: 'kasimpasa', name: 'Kasımpaşa', shortName: 'Kasımpaşa', aliases: [] },
  ],
};

test.each([
  ['koeln', ['koln']],
  ['1.FC KÖLN', ['koln']],
  [' cologne ', ['koln']],
  ['KASIMPASA', ['kasimpasa']],
  ['first league', ['koln', 'kasimpasa']],
  ['(', []],
])('the query %j finds %j', (query, expectedIds) => {
  expect(searchClubs([LEAGUE], query).map(({ club }) => club.id)).toEqual(expectedIds);
});
