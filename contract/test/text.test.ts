import { countCharacters, foldText, tidyText } from '@cuetown/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['Łódź', 'lodz'],
  ['MÜNCHEN', 'munchen'],
  [' São   Paulo ', 'sao paulo'],
  ['Joe’s', "joe's"],
  ['İstanbul', 'istanbul'],
  ['Straße', 'strasse'],
  ['東京', '東京'],
])('%s folds to %s', (typed, folded) => {
  expect(foldText(typed)).toBe(folded);
});

test('characters are counted as PostgreSQL counts them', () => {
  expect(['🎱', '❤️', 'é'].map(countCharacters)).toEqual([1, 2, 1]);
});

test('tidy text can be stored, and tidying it again changes nothing', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('\0', '\r', '\n', ' ', '\ud83c', '\u200b'),
  );
  fc.assert(
    fc.property(fc.string({ unit }), fc.boolean(), (typed, multiline) => {
      const tidy = tidyText(typed, multiline);
      expect([tidy.includes('\0'), tidy.isWellFormed(), tidyText(tidy, multiline)]).toEqual([
        false,
        true,
        tidy,
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a long run of combining marks is split into runs of 30, once', () => {
  const tidy = tidyText(`x${'\u0301'.repeat(70)}`);

  expect(tidy.split('\u034f').map((run) => run.length)).toEqual([31, 30, 10]);
  expect(tidyText(tidy)).toBe(tidy);
});
