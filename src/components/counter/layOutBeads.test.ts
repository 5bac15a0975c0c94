import { layOutBeads } from './layOutBeads';

const SIZE = 300;

test.each([3, 10, 33, 34, 100])('%i beads fit the ring and do not touch', beadCount => {
  const beads = layOutBeads(beadCount, SIZE);
  const [first, second] = beads;

  expect(beads).toHaveLength(beadCount);
  expect(first.y - first.radius).toBeGreaterThan(0);
  expect(Math.hypot(second.x - first.x, second.y - first.y)).toBeGreaterThan(2 * first.radius);
});
