import { extractRepeat } from './extractRepeat';

test.each([
  ['yoga daily 7am', 'yoga 7am', 'daily', []],
  ['walk every day', 'walk', 'daily', []],
  ['standup every weekday at 9:15', 'standup at 9:15', 'weekdays', []],
  ['gym every mon and thu 18:00', 'gym 18:00', 'weekly', [1, 4]],
  ['swim on Sundays, Tuesdays', 'swim', 'weekly', [2, 7]],
  ['review weekly on friday', 'review on friday', 'weekly', []],
  ['Yoga täglich 7 Uhr', 'Yoga 7 Uhr', 'daily', []],
  ['Training werktags 6:30', 'Training 6:30', 'weekdays', []],
  ['Sport jeden Mo, Mi und Fr 18 Uhr', 'Sport 18 Uhr', 'weekly', [1, 3, 5]],
  ['Chor dienstags 19 Uhr', 'Chor 19 Uhr', 'weekly', [2]],
  ['HER GÜN 7de yoga', '7de yoga', 'daily', []],
  ['hafta içi her gün 9da standup', '9da standup', 'weekdays', []],
  ['spor her pazartesi ve cumartesi 18:00', 'spor 18:00', 'weekly', [1, 6]],
])('"%s" repeats', (text, remainingText, repeat, weekdays) => {
  expect(extractRepeat(text)).toEqual({ remainingText, repeat, weekdays });
});

test.each([
  'weekly review 30 min',
  'daily standup 9am',
  'read "Every Day" tonight',
  'call her sat 11',
  'cut her per request',
  'Sonntagsbraten kochen',
])('"%s" does not repeat', (text) => {
  expect(extractRepeat(text)).toEqual({ remainingText: text, repeat: 'none', weekdays: [] });
});
