import { isOneEditApart } from './isOneEditApart';

test.each(['rain', 'rin', 'ain', 'rai', 'raain', 'rains', 'pain', 'rail', 'rian', 'arin', 'rani'])(
  '"%s" is within one edit of "rain"',
  word => {
    expect([isOneEditApart(word, 'rain'), isOneEditApart('rain', word)]).toEqual([true, true]);
  },
);

test.each(['ra', 'pail', 'arni', 'nair', 'brains', 'ria'])(
  '"%s" is not within one edit of "rain"',
  word => {
    expect([isOneEditApart(word, 'rain'), isOneEditApart('rain', word)]).toEqual([false, false]);
  },
);
