import { MAX_QUERY_LENGTH, MAX_RESULT_COUNT, searchCities } from './searchCities';

test.each([
  ['makkah', 'Mecca', 'SA'],
  ['Mecca', 'Mecca', 'SA'],
  ['مكة', 'Mecca', 'SA'],
  ['مکه', 'Mecca', 'SA'],
  ['مَكَّة المكرمة', 'Mecca', 'SA'],
  ['sao paulo', 'São Paulo', 'BR'],
  [' ISTANBUL ', 'Istanbul', 'TR'],
  ['İstanbul', 'Istanbul', 'TR'],
  ['Bombay', 'Mumbai', 'IN'],
  ['medina', 'Medina', 'SA'],
  ['madinah', 'Medina', 'SA'],
  ['new york', 'New York City', 'US'],
  ['newyork', 'New York City', 'US'],
  ['lond', 'London', 'GB'],
  ['lumpur', 'Kuala Lumpur', 'MY'],
  ['london canada', 'London', 'CA'],
  ['london can', 'London', 'CA'],
  ['paris, france', 'Paris', 'FR'],
  ['birmingham uk', 'Birmingham', 'GB'],
  ['lahore punjab', 'Lahore', 'PK'],
  ['القاهره', 'Cairo', 'EG'],
  ['قاهرة', 'Cairo', 'EG'],
  ['ابوظبي', 'Abu Dhabi', 'AE'],
  ['طرابلس، لبنان', 'Tripoli', 'LB'],
  ['لاہور', 'Lahore', 'PK'],
  ['st louis', 'St. Louis', 'US'],
  ["Ta'if", 'Ta’if', 'SA'],
  ['kuwait', 'Kuwait City', 'KW'],
  ['egypt', 'Cairo', 'EG'],
])('"%s" finds %s, %s first', (text, name, countryCode) => {
  expect(searchCities(text)[0]).toMatchObject({ name, countryCode });
});

test.each(['springfield il', 'Springfield, Illinois', 'springfield, IL, USA'])(
  '"%s" selects the state',
  text => {
    expect(searchCities(text)[0]).toMatchObject({
      name: 'Springfield',
      region: { en: 'Illinois' },
    });
  },
);

test('a match carries its coordinates and zone', () => {
  expect(searchCities('dili')[0]).toMatchObject({
    lat: expect.closeTo(-8.56, 1),
    lon: expect.closeTo(125.57, 1),
    tz: 'Asia/Dili',
    region: null,
    nearCity: null,
  });
});

test('cities of one name are in descending order of population', () => {
  const populations = searchCities('springfield')
    .filter(city => city.name === 'Springfield')
    .map(city => city.population);
  expect(populations.length).toBeGreaterThan(5);
  expect(populations).toEqual([...populations].sort((a, b) => b - a));
});

test.each(['', '  ', '|', '.*', '🕌', 'zzzzqq', 'zq zq zq zq zq zq'])(
  '"%s" finds nothing',
  text => {
    expect(searchCities(text)).toEqual([]);
  },
);

test('a short query is limited to 30 results', () => {
  expect(searchCities('a')).toHaveLength(MAX_RESULT_COUNT);
});

test('text beyond 100 characters is ignored', () => {
  const text = 'makk'.padEnd(MAX_QUERY_LENGTH) + 'z'.repeat(1_000_000);
  expect(searchCities(text)).toEqual(searchCities('makk'));
});
