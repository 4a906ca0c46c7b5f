import fc from 'fast-check';

import { parseQuickText, type QuickTextOptions } from './parseQuickText';

type Language = QuickTextOptions['language'];

/** A Wednesday. */
const NOW = new Date('2027-03-10T10:20:00');

/** Parses rows of the form `text | title | durationMin | MM-DD or YYYY-MM-DD | HH:mm`. Empty cells are null. */
function parseTable(table: string) {
  return table
    .trim()
    .split('\n')
    .map((row) => {
      const [text = '', title, durationMin, date, time] = row.split('|').map((cell) => cell.trim());
      const expected = {
        title: title ?? text,
        durationMin: durationMin ? Number(durationMin) : null,
        date: date ? date.padStart(10, '2027-') : null,
        time: time || null,
      };
      return { text, expected };
    });
}

function describeTable(name: string, language: Language, table: string) {
  describe(`${language}: ${name}`, () => {
    test.each(parseTable(table))('$text', ({ text, expected }) => {
      expect(parseQuickText(text, { now: NOW, language })).toEqual(expected);
    });
  });
}

describeTable(
  'lengths',
  'en',
  `
  piano 25min | piano | 25
  piano 2h15 | piano | 135
  piano 1h 30m | piano | 90
  piano 1 hr 20 | piano | 80
  piano 1:45h | piano | 105
  piano 2 hours and 10 minutes | piano | 130
  piano for an hour and a half | piano | 90
  piano one and a half hours | piano | 90
  piano 1 1/2 hours | piano | 90
  piano 1/2 hour | piano | 30
  piano 1½h | piano | 90
  piano .5h | piano | 30
  piano a quarter of an hour | piano | 15
  piano three quarters of an hour | piano | 45
  piano forty-five minutes | piano | 45
  piano for about 2-3 hours | piano | 180
  piano (40 mins) | piano | 40
  piano - 40 min. | piano | 40
  a 30-minute walk | walk | 30
  swim 400m 25m | swim 400m 25m
  sprint planning 45m | sprint planning | 45
  row 500m 15m | row 500m | 15
  run 10k in 55 min | run 10k | 55
  read chapter 4 20 min | read chapter 4 | 20
  watch 60 Minutes 45 min | watch 60 Minutes | 45
  call May 30 min | call May | 30
`,
);

describeTable(
  'times',
  'en',
  `
  call at 4 | call | | | 16:00
  call at 9 | call | | | 09:00
  call 12am | call | | | 00:00
  call 12:30 P.M. | call | | | 12:30
  call @ 7.45pm | call | | | 19:45
  call 930am | call | | | 09:30
  call 03:30 | call | | | 03:30
  call at noon | call | | | 12:00
  call at half past two | call | | | 14:30
  call quarter to nine | call | | | 08:45
  call at five thirty | call | | | 17:30
  call 8 o'clock in the evening | call | | | 20:00
  dinner at 7 | dinner | | | 19:00
  dinner shopping at 11 | dinner shopping | | | 11:00
  morning report at 2 | morning report | | | 14:00
  call 1 hour from now | call | | 03-10 | 11:20
  work 9-5 | work | 480 | | 09:00
  sat 10-12 class | class | 120 | 03-13 | 10:00
  movie night 8pm | movie night | | | 20:00
  call in 2 hours | call | | 03-10 | 12:20
  call in half an hour for 10 min | call | 10 | 03-10 | 10:50
  class 2-4pm | class | 120 | | 14:00
  class 11-1pm | class | 120 | | 11:00
  class 9am – 10:30am | class | 90 | | 09:00
  work from 9 to 5 | work | 480 | | 09:00
  shift 22:00-06:00 | shift | 480 | | 22:00
  class between 2 and 3pm | class | 60 | | 14:00
  class friday 10-12 | class | 120 | 03-12 | 10:00
`,
);

describeTable(
  'dates',
  'en',
  `
  vet today | vet | | 03-10
  vet the day after tomorrow | vet | | 03-12
  vet tmrw, 3pm, 20 min | vet | 20 | 03-11 | 15:00
  tomorrow at 3pm call Ada about rent | call Ada about rent | | 03-11 | 15:00
  vet on Monday | vet | | 03-15
  vet wednesday 4pm | vet | | 03-10 | 16:00
  vet wednesday 8am | vet | | 03-17 | 08:00
  vet next friday | vet | | 03-19
  vet this friday | vet | | 03-12
  vet thu 11am | vet | | 03-11 | 11:00
  vet sat 11am | vet | | 03-13 | 11:00
  vet this weekend | vet | | 03-13
  vet in three days | vet | | 03-13
  vet in a week | vet | | 03-17
  vet April 2nd at 10 | vet | | 04-02 | 10:00
  vet 5 April 30 min | vet | 30 | 04-05
  vet on Friday, 2 April | vet | | 04-02
  vet on the 3rd | vet | | 04-03
  vet 5 Jan | vet | | 2028-01-05
  vet 29 February | vet | | 2028-02-29
  vet 4/15 | vet | | 04-15
  vet 15/4 | vet | | 04-15
  vet 2027-06-01 14:00 | vet | | 06-01 | 14:00
  vet tomorrow morning | vet | | 03-11 | 09:00
  vet this morning | vet | | 03-10
  vet tomorrow evening at 8 | vet | | 03-11 | 20:00
  film tonight at 9 | film | | 03-10 | 21:00
  launch friday at midnight | launch | | 03-13 | 00:00
  prepare Friday slides tomorrow | prepare Friday slides | | 03-11
  ders yarın 2 saat | ders | 120 | 03-11
`,
);

describeTable(
  'titles without a schedule',
  'en',
  `
  buy sun cream
  sit in the sun
  SAT prep
  morning run
  1:1 with Ada
  read pages 10-20
  look at 3 flats
  party at 10 Baker Street
  pay $12.50
  upgrade to Python 3.11
  print tomorrow's agenda
  watch "Friday Night Lights"
  open https://example.org/tomorrow/10:30
  work until 5pm
  meet 31 February
  meet 25:70
  wait 0 min
`,
);

describeTable(
  'lengths',
  'de',
  `
  Klavier 2 Std. 15 Min. | Klavier | 135
  Klavier für eine Stunde | Klavier | 60
  Klavier eine Viertelstunde | Klavier | 15
  Klavier Dreiviertelstunde | Klavier | 45
  Klavier zweieinhalb Stunden | Klavier | 150
  Klavier eineinhalb Stunden | Klavier | 90
  Klavier fünfundvierzig Minuten | Klavier | 45
  Klavier dreißig Minuten lang | Klavier | 30
  Klavier ca. 0,75h | Klavier | 45
  Klavier ne halbe Stunde | Klavier | 30
  Klavier 1/2 Std | Klavier | 30
`,
);

describeTable(
  'times',
  'de',
  `
  Anruf 14.30 Uhr | Anruf | | | 14:30
  Anruf 14.30 | Anruf | | | 14:30
  Anruf um 10.10 | Anruf | | | 10:10
  Anruf um 16h | Anruf | | | 16:00
  Anruf 16 Uhr 45 | Anruf | | | 16:45
  Anruf 16 Uhr 45 Minuten | Anruf | 45 | | 16:00
  Anruf um halb drei | Anruf | | | 14:30
  Anruf halb eins | Anruf | | | 12:30
  Anruf Viertel nach acht | Anruf | | | 08:15
  Anruf um viertel vor 10 | Anruf | | | 09:45
  Anruf fünf vor halb neun | Anruf | | | 08:25
  Anruf dreiviertel elf | Anruf | | | 10:45
  Anruf um 8 Uhr abends | Anruf | | | 20:00
  Anruf 5 Uhr früh | Anruf | | | 05:00
  Anruf in einer halben Stunde | Anruf | | 03-10 | 10:50
  Kurs von 9 bis 11:30 Uhr | Kurs | 150 | | 09:00
  Kurs 14.00–15.30 | Kurs | 90 | | 14:00
  Schicht 22-6 Uhr | Schicht | 480 | | 22:00
  Schicht 5-13 Uhr | Schicht | 480 | | 05:00
  Kurs Mo 10-12 | Kurs | 120 | 03-15 | 10:00
`,
);

describeTable(
  'dates',
  'de',
  `
  Amt übermorgen | Amt | | 03-12
  Amt UEBERMORGEN | Amt | | 03-12
  Amt morgen früh um 7 | Amt | | 03-11 | 07:00
  Amt heute Morgen um 11 | Amt | | 03-10 | 11:00
  Amt Montag Morgen | Amt | | 03-15 | 09:00
  Amt heute Abend um 8 | Amt | | 03-10 | 20:00
  Amt Freitagabend 7 Uhr | Amt | | 03-12 | 19:00
  Amt morgen 9 | Amt | | 03-11 | 09:00
  Abendessen kaufen 11:30 | Abendessen kaufen | | | 11:30
  Amt morgen um 4 | Amt | | 03-11 | 16:00
  Amt nächsten Mittwoch | Amt | | 03-17
  Amt nächste Woche Freitag | Amt | | 03-19
  Amt Fr. 9 Uhr | Amt | | 03-12 | 09:00
  Amt am Wochenende | Amt | | 03-13
  Amt in 3 Tagen | Amt | | 03-13
  Amt in zwei Wochen | Amt | | 03-24
  Amt am 3. Mai 2027 | Amt | | 05-03
  Amt 15. März 10 Uhr | Amt | | 03-15 | 10:00
  Amt am Freitag, den 2.4. | Amt | | 04-02
  Amt 02.04.27 8:15 | Amt | | 04-02 | 08:15
  Amt 20.04 14:00 | Amt | | 04-20 | 14:00
  Amt morgen 10.10 | Amt | | 03-11 | 10:10
`,
);

describeTable(
  'titles without a schedule',
  'de',
  `
  Guten Morgen sagen
  Fr. Weber anrufen
  Raum 3 am Bahnhof buchen
  Montagsrunde vorbereiten
  Stundenplan drucken
  Uhr abholen
  Kapitel 3.2. lesen
  Miete um 5 Prozent senken
  12.50 Euro überweisen
  Aufgaben 3-7
`,
);

describeTable(
  'lengths',
  'tr',
  `
  piyano 25dk | piyano | 25
  piyano kırk beş dakika | piyano | 45
  piyano iki buçuk saat | piyano | 150
  piyano 2 buçuk saat | piyano | 150
  piyano 1 sa 20 dk | piyano | 80
  piyano 1s 30dk | piyano | 90
  piyano çeyrek saat | piyano | 15
  2 saatlik toplantı | toplantı | 120
  PİYANO YARIM SAAT | PİYANO | 30
  piyano on bes DAKİKA boyunca | piyano | 15
`,
);

describeTable(
  'times',
  'tr',
  `
  ders saat 3'te | ders | | | 15:00
  ders saat üçte | ders | | | 15:00
  ders 9da | ders | | | 09:00
  ders 14.30’da | ders | | | 14:30
  ders akşam 8'de | ders | | | 20:00
  ders akşam saat sekiz buçukta | ders | | | 20:30
  ders sabah 5 | ders | | | 05:00
  ders öğleden sonra 2'de | ders | | | 14:00
  ders üçü çeyrek geçe | ders | | | 15:15
  ders dörde on kala | ders | | | 15:50
  ders 2 saat sonra | ders | | 03-10 | 12:20
  ders 14:00-15:30 arası | ders | 90 | | 14:00
  ders 9'dan 11'e kadar | ders | 120 | | 09:00
  ders 2 saat 15:00 | ders | 120 | | 15:00
  ders saat 10'da 2 saat | ders | 120 | | 10:00
  oda 5 saat 15:00 | oda 5 | | | 15:00
  akşam yemeği 7'de | akşam yemeği | | | 19:00
`,
);

describeTable(
  'dates',
  'tr',
  `
  banka BUGÜN | banka | | 03-10
  banka YARIN | banka | | 03-11
  banka öbür gün | banka | | 03-12
  banka yarından sonra | banka | | 03-12
  banka SALI | banka | | 03-16
  banka persembe gunu | banka | | 03-11
  banka pazartesi sabahı 9'da | banka | | 03-15 | 09:00
  banka pazar 11:00 | banka | | 03-14 | 11:00
  banka cmt 11:00 | banka | | 03-13 | 11:00
  banka haftaya cuma | banka | | 03-19
  banka cumaya kadar | banka | | 03-12
  banka hafta sonu | banka | | 03-13
  banka 3 gün sonra | banka | | 03-13
  banka 2 Nisan'da | banka | | 04-02
  banka 2 nisan cuma saat 10 | banka | | 04-02 | 10:00
  banka 02.04.2027 | banka | | 04-02
  banka ayın 20'sinde | banka | | 03-20
  film bu akşam 9'da | film | | 03-10 | 21:00
  film bu gece 1'de | film | | 03-11 | 01:00
  yarın akşam yemeği | akşam yemeği | | 03-11
`,
);

describeTable(
  'titles without a schedule',
  'tr',
  `
  saat tamiri
  pazar alışverişi
  pazara git
  sabah koşusu
  ocak temizliği
  sayfa 12'de kaldım
  bir de ekmek al
  yarınki sunum
  20 sayfa oku
`,
);

describeTable(
  'informal times and dates',
  'en',
  `
  nap now 20 min | nap | 20 | 03-10 | 10:20
  coffee in 10 | coffee | | 03-10 | 10:30
  haircut sat 11 | haircut | | 03-13 | 11:00
  brunch sunday 11ish | brunch | | 03-14 | 11:00
  taxes end of month | taxes | | 03-31
  rent by the end of next month | rent | | 04-30
  pause the plan for now
  check in 10
  `,
);

describeTable(
  'informal times and dates',
  'de',
  `
  Pause jetzt 10 min | Pause | 10 | 03-10 | 10:20
  Friseur morgen 15h | Friseur | | 03-11 | 15:00
  Friseur Sa 11 | Friseur | | 03-13 | 11:00
  Fasten 16h | Fasten | 960
  Telko um 9h30 | Telko | | | 09:30
  Telko 14h30 | Telko | | | 14:30
  Telko 1h30 | Telko | 90
  Lernen von 9 bis halb 12 | Lernen | 150 | | 09:00
  Lernen halb drei bis halb fünf | Lernen | 120 | | 14:30
  Bericht Ende des Monats | Bericht | | 03-31
  `,
);

describeTable(
  'informal times and dates',
  'tr',
  `
  şimdi mola 10 dk | mola | 10 | 03-10 | 10:20
  berber cmt 11 | berber | | 03-13 | 11:00
  yarın 14 30 toplantı | toplantı | | 03-11 | 14:30
  yarın 14 30 dk toplantı | toplantı | 30 | 03-11 | 14:00
  kira ay sonunda | kira | | 03-31
  ay sonu raporu
  `,
);

test('decomposed diacritics match like composed ones', () => {
  const result = parseQuickText('Büro übermorgen'.normalize('NFD'), { now: NOW, language: 'de' });
  expect(result).toMatchObject({ title: 'Büro', date: '2027-03-12' });
});

test('a day offset crosses the daylight-saving change by calendar days', () => {
  const now = new Date('2027-03-27T23:30:00');
  expect(parseQuickText('vet tomorrow', { now, language: 'en' }).date).toBe('2027-03-28');
});

test('oversized input becomes the title', () => {
  const text = `${'1 '.repeat(100_000)}min`;
  expect(parseQuickText(text, { now: NOW, language: 'en' })).toMatchObject({
    title: text,
    durationMin: null,
  });
});

test('arbitrary input yields well-formed fields', () => {
  const vocabulary = `at um saat in from to bis - : . , ( ) ' " h m min pm uhr halb half past viertel vor buçuk 'te 'den sonra
    tomorrow morgen yarın next friday Mo cuma ocak May gece night İ ß 😀 0 1 12 24 31 59 9999 1/2 1,5 10:30 29.2.`;
  const token = fc.oneof(
    { arbitrary: fc.constantFrom(...vocabulary.split(/\s+/)), weight: 9 },
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const text = fc
    .array(fc.tuple(token, fc.constantFrom(' ', ' ', '')), { maxLength: 60, size: 'max' })
    .map((parts) => parts.flat().join(''));
  const property = fc.property(text, fc.constantFrom<Language>('en', 'de', 'tr'), (input, language) => {
    const { title, durationMin, date, time } = parseQuickText(input, { now: NOW, language });
    expect(title).toBe(title.trim());
    expect(String(durationMin)).toMatch(/^(?:null|[1-9]\d*)$/);
    expect(String(date)).toMatch(/^(?:null|\d{4}-\d\d-\d\d)$/);
    expect(String(time)).toMatch(/^(?:null|(?:[01]\d|2[0-3]):[0-5]\d)$/);
  });
  fc.assert(property, { seed: 20270310, numRuns: 3000 });
});
