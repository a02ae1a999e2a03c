import { checkInput, EditPracticeDto } from '@cuetown/contract';
import { expect, test } from 'vitest';

test.each(['1200', ' 1200 ', '1,200', '1.200', '1\u202f200', '１２００', '١٢٠٠', '۱۲۰۰'])(
  '"%s" parses as 1200',
  (attempts) => {
    expect(checkInput(EditPracticeDto, { attempts }).dto.attempts).toBe(1200);
  },
);

test.each(['1,20', '1.5', '12 00', 'twelve'])('"%s" is refused with the allowed range', (attempts) => {
  expect(checkInput(EditPracticeDto, { attempts }).faults).toEqual({
    attempts: 'Enter a whole number from 0 to 10,000',
  });
});
