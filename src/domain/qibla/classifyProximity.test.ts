import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { KM_PER_DEGREE } from '../location/calculateDistanceKm';
import { classifyProximity } from './classifyProximity';

test.each([
  ['gps', 0, 0, 'atKaaba'],
  ['gps', 0.14, 15, 'atKaaba'],
  ['gps', 0.5, 0, 'nearby'],
  ['gps', 3, 0, 'distant'],
  ['gps', 0, 16, 'indeterminate'],
  ['gps', 66, 600, 'distant'],
  ['manual', 0, 0, 'indeterminate'],
  ['manual', 7, 0, 'indeterminate'],
  ['manual', 66, 0, 'distant'],
])(
  'a %s location %d km away and %d minutes old is %s',
  (source, distanceKm, ageMinutes, expected) => {
    const { kaaba } = sampleLocations;
    const location = { ...kaaba, source, lat: kaaba.lat + distanceKm / KM_PER_DEGREE };
    expect(classifyProximity(location, kaaba.acceptedAt + ageMinutes * 60_000)).toBe(expected);
  },
);
