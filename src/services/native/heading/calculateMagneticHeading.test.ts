import fc from 'fast-check';
import { calculateMagneticHeading } from './calculateMagneticHeading';
import { getWorldAxes } from './getWorldAxes';

const FLAT = { x: 0, y: 0, z: 9.81 };
const toRadians = degrees => (degrees * Math.PI) / 180;
const getAngleError = (a, b) => Math.abs(((a - b + 540) % 360) - 180);
const createRange = (min, max) => fc.double({ min, max, noNaN: true });

/** A world vector as a phone measures it after turning, pitching up and then rolling. */
function toDeviceCoordinates([east, north, up], heading, pitch, roll) {
  const rotate = (a, b, degrees) => {
    const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
    return [a * cosine - b * sine, a * sine + b * cosine];
  };
  const [right, forward] = rotate(east, north, heading);
  const [y, normal] = rotate(forward, up, -pitch);
  const [x, z] = rotate(right, normal, roll);
  return { x, y, z };
}

function measureHeading(heading, pitch, roll, inclination = 60) {
  const field = [0, 48 * Math.cos(toRadians(inclination)), -48 * Math.sin(toRadians(inclination))];
  return calculateMagneticHeading(
    toDeviceCoordinates([0, 0, 9.81], heading, pitch, roll),
    toDeviceCoordinates(field, heading, pitch, roll),
  );
}

test.each([
  [0, { x: 0, y: 20, z: -40 }],
  [90, { x: -20, y: 0, z: -40 }],
  [180, { x: 0, y: -20, z: -40 }],
  [270, { x: 20, y: 0, z: -40 }],
])('a flat phone heads %d° in the field %j', (expectedHeading, field) => {
  expect(calculateMagneticHeading(FLAT, field)).toBeCloseTo(expectedHeading);
});

test('pitch, roll and magnetic inclination do not change the heading', () => {
  fc.assert(
    fc.property(
      createRange(0, 360),
      createRange(-60, 60),
      createRange(-80, 80),
      createRange(-85, 85),
      (heading, pitch, roll, inclination) =>
        getAngleError(measureHeading(heading, pitch, roll, inclination), heading) < 1e-6,
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([70, 85, 90, 100])('a phone pitched up by %d° heads where its back faces', pitch => {
  expect(measureHeading(119, pitch, 0)).toBeCloseTo(119);
});

test('a heading just west of north stays below 360°', () => {
  expect(calculateMagneticHeading(FLAT, { x: 1e-16, y: 20, z: -40 })).toBe(0);
});

test.each([
  ['free fall', { x: 0, y: 0, z: 0 }, { x: 0, y: 20, z: -40 }],
  ['a vertical field', FLAT, { x: 0, y: 0, z: -40 }],
])('there is no heading in %s', (_name, up, field) => {
  expect(calculateMagneticHeading(up, field)).toBeNull();
});

test('a rotation vector gives the heading of a pitched phone', () => {
  // 119° clockwise about the vertical, then 40° about the phone's x axis.
  const [yaw, pitch] = [toRadians(-119 / 2), toRadians(40 / 2)];
  const { up, north } = getWorldAxes({
    qw: Math.cos(yaw) * Math.cos(pitch),
    qx: Math.cos(yaw) * Math.sin(pitch),
    qy: Math.sin(yaw) * Math.sin(pitch),
    qz: Math.sin(yaw) * Math.cos(pitch),
  });
  expect(calculateMagneticHeading(up, north)).toBeCloseTo(119);
});
