import type { FakeServices } from '../test/fakes/createFakeServices';

const SAMPLE_INTERVAL_MS = 60;
const SWEEP_DEGREES_PER_SAMPLE = 0.8;

/** Emits the `heading` parameter: magnetic degrees, `none`, `calibrating`, or by default a slow turn. */
export function startHeadingSimulation(
  source: FakeServices['headingSource'],
  query: URLSearchParams,
): void {
  const heading = query.get('heading');
  const accuracyDegrees = heading === 'calibrating' ? null : Number(query.get('accuracy') ?? 10);
  let sweepHeading = 60;
  setInterval(() => {
    if (source.getListenerCount() > 0) {
      sweepHeading = (sweepHeading + SWEEP_DEGREES_PER_SAMPLE) % 360;
      const magneticHeading = heading === null ? sweepHeading : Number(heading) || 0;
      source.emit(heading === 'none' ? 'unavailable' : { magneticHeading, accuracyDegrees });
    }
  }, SAMPLE_INTERVAL_MS);
}
