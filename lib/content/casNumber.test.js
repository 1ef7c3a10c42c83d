import * as fc from 'fast-check';

import { isValidCasNumber } from './casNumber.js';

test.each(['71-43-2', '50-00-0', '64742-49-0'])('%s is valid', (casNumber) => {
  expect(isValidCasNumber(casNumber)).toBe(true);
});

test.each(['71-43-3', '1-43-2', '12345678-43-2', '200-753-7', '71432', ''])(
  '"%s" is invalid',
  (text) => {
    expect(isValidCasNumber(text)).toBe(false);
  },
);

test('exactly one check digit is valid: the weighted sum modulo 10', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 999_999_999 }), (body) => {
      let weightedSum = 0;
      for (let rest = body, weight = 1; rest > 0; rest = Math.floor(rest / 10), weight += 1) {
        weightedSum += (rest % 10) * weight;
      }
      const prefix = String(body).replace(/\d\d$/, '-$&-');
      const validDigits = [...Array(10).keys()].filter((digit) => isValidCasNumber(prefix + digit));
      expect(validDigits).toEqual([weightedSum % 10]);
    }),
  );
});
