import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle } from '../../../test/renderApp';
import { calculateDeclination } from '../../domain/qibla/calculateDeclination';
import { calculateQiblaBearing } from '../../domain/qibla/calculateQiblaBearing';
import * as compassModule from './Compass';
import * as dialFaceModule from './DialFace';

const NOW = Date.parse('2027-01-11T13:24:00Z');
const CONVERGENCE_MS = 1500;
const { manchester, newYork, london, dubai, kaaba, makkah } = sampleLocations;
const MANCHESTER_BEARING = calculateQiblaBearing(manchester);

const toGpsFix = (location, ageMs = 0) => ({ ...location, source: 'gps', acceptedAt: NOW - ageMs });
const getHeading = name => screen.getByRole('heading', { name });
const queryCompass = () => screen.queryByRole('img', { name: /^Compass/ });

function getDialRotation() {
  const dial = screen.getByTestId('compass-dial', { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(dial).transform[0].rotate);
}

async function openQibla(scenario = {}) {
  const app = await renderApp({ link: 'Qibla', ...scenario });
  const declination = calculateDeclination(scenario.currentLocation ?? manchester, NOW);
  async function emitEvent(event) {
    await settle(() => app.services.headingSource.emit(event), CONVERGENCE_MS);
    // `act` defers the render to its end, and the timers that the render starts run after that.
    await settle(undefined, CONVERGENCE_MS);
  }
  return {
    ...app,
    emitEvent,
    emitTrueHeading: (heading, accuracyDegrees = 10) =>
      emitEvent({ magneticHeading: (heading - declination + 360) % 360, accuracyDegrees }),
  };
}

function grantLocation(position, delayMs = 0) {
  return ({ locationSource }) => {
    locationSource.permission.state = 'granted';
    Object.assign(locationSource, { position, delayMs });
  };
}

describe('guidance', () => {
  test('in New York the Qibla is near at magnetic heading 71°, not at 58.5°', async () => {
    const app = await openQibla({ currentLocation: newYork });

    await app.emitEvent({ magneticHeading: 58.5, accuracyDegrees: 10 });
    expect(getHeading('Turn right 12°')).toBeOnTheScreen();

    await app.emitEvent({ magneticHeading: 71, accuracyDegrees: 10 });
    expect(getHeading('Near the Qibla direction')).toBeOnTheScreen();
  });

  test('heading 32° with bearing 0° is shown and announced as "Turn left 32°"', async () => {
    const currentLocation = { ...manchester, lat: 0, lon: kaaba.lon };
    const app = await openQibla({ currentLocation });

    await app.emitTrueHeading(32);

    expect(getHeading('Turn left 32°')).toBeOnTheScreen();
    expect(queryCompass()).toHaveAccessibleName('Compass. You are facing 32°. The Qibla is at 0°.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Turn left 32°');
  });

  test('the near state holds to 8° and triggers one haptic on each entry', async () => {
    const app = await openQibla();
    const states = [];

    for (const offset of [7, 4, 7.5, -7.5, -9, -6, 0]) {
      await app.emitTrueHeading(MANCHESTER_BEARING + offset);
      states.push(screen.queryByRole('heading', { name: /^Near/ }) !== null);
    }

    expect(states).toEqual([false, true, true, true, false, false, true]);
    expect(app.services.haptics.triggered).toEqual(['success', 'success']);
  });

  test('low accuracy shows its badge and how to calibrate', async () => {
    const app = await openQibla();

    await app.emitTrueHeading(10, 45);

    expect(screen.getByLabelText('Accuracy: Low')).toBeOnTheScreen();
    expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  });
});

describe('dial', () => {
  test('rotates against the true heading by the shorter arc across north', async () => {
    const app = await openQibla({ currentLocation: newYork });
    await app.emitTrueHeading(340);
    expect(getDialRotation()).toBeCloseTo(20);

    await app.emitTrueHeading(10);

    expect(getDialRotation()).toBeCloseTo(-10);
  });

  test('100 samples in a second render the text five times and the dial never', async () => {
    const renderCompass = jest.spyOn(compassModule, 'Compass');
    const renderDialFace = jest.spyOn(dialFaceModule, 'DialFace');
    const app = await openQibla();
    await app.emitTrueHeading(200);
    const rotations = new Set();
    renderCompass.mockClear();
    renderDialFace.mockClear();

    for (let index = 0; index < 100; index++) {
      act(() => {
        app.services.headingSource.emit({ magneticHeading: 201 + index, accuracyDegrees: 10 });
        jest.advanceTimersByTime(10);
      });
      rotations.add(getDialRotation());
    }

    expect(renderCompass).toHaveBeenCalledTimes(5);
    expect(renderDialFace).not.toHaveBeenCalled();
    expect(rotations.size).toBeGreaterThan(15);
  });
});

describe('sensor', () => {
  test('an uncalibrated sample gives no heading, even at the bearing', async () => {
    const app = await openQibla();

    await app.emitTrueHeading(MANCHESTER_BEARING, null);

    expect(getHeading('Calibrating the compass')).toBeOnTheScreen();
    expect(app.services.haptics.triggered).toEqual([]);
  });

  test('without a sensor the bearing is a number, explained, on a north-up drawing', async () => {
    const app = await openQibla({ currentLocation: newYork });
    await app.emitTrueHeading(200);

    await app.emitEvent('unavailable');

    expect(screen.getByLabelText('Bearing to the Kaaba: 58° from true north')).toBeOnTheScreen();
    expect(screen.getByText(/no compass sensor.*hand-held compass.*71°/)).toBeOnTheScreen();
    expect(getDialRotation()).toBe(0);
  });

  test('without a sensor the hint gives the shorter turn from north', async () => {
    const app = await openQibla({ currentLocation: sampleLocations.jakarta });

    await app.emitEvent('unavailable');

    expect(screen.getByText('Face north, then turn left 65°')).toBeOnTheScreen();
  });

  test('a later sample revokes the unavailable state', async () => {
    const app = await openQibla();
    await app.emitEvent('unavailable');

    await app.emitTrueHeading(10);

    expect(screen.getByLabelText('Compass: Working')).toBeOnTheScreen();
  });

  test('stops in the background and restarts in the foreground', async () => {
    const { services, reopenAfter } = await openQibla();
    const listenerCounts = [];

    await reopenAfter(() => listenerCounts.push(services.headingSource.getListenerCount()));
    listenerCounts.push(services.headingSource.getListenerCount());

    expect(listenerCounts).toEqual([0, 1]);
  });

  test.each(['Change location', 'Close'])('stops after "%s" is pressed', async name => {
    const { services } = await openQibla();

    await press(name);

    expect(services.headingSource.getListenerCount()).toBe(0);
  });
});

describe('location', () => {
  test('with no location, a refusal is explained and no compass is shown', async () => {
    const { services } = await openQibla({ currentLocation: null });
    services.locationSource.permission.answer = 'blocked';

    await press('Allow location');

    expect(getHeading('The Qibla needs your location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
    expect(queryCompass()).toBeNull();
  });

  test('the compass appears after locating', async () => {
    await openQibla({ currentLocation: null, arrange: grantLocation(manchester, 3000) });
    await press('Allow location');
    expect(screen.getByRole('button', { name: 'Locating…' })).toBeBusy();

    await settle(undefined, 3000);

    expect(screen.getByLabelText('Location: GPS · just now')).toBeOnTheScreen();
  });

  test('a chosen city has a compass and offers GPS without prompting', async () => {
    const { services } = await openQibla();

    expect(queryCompass()).toBeOnTheScreen();
    expect(screen.getByLabelText('Location: Chosen city')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
    expect(services.locationSource.permission.promptCount).toBe(0);
  });

  test.each([
    ['2027-01-11T13:26:00Z', '2 minutes'],
    ['2027-01-11T14:30:00Z', '1 hour'],
    ['2027-01-14T14:00:00Z', '3 days'],
  ])('at %s the fix is %s old', async (now, expectedAge) => {
    const app = await openQibla({ currentLocation: toGpsFix(manchester) });

    await app.setNow(now);

    expect(screen.getByLabelText(`Location: GPS · ${expectedAge} ago`)).toBeOnTheScreen();
  });

  test('a fix beside the Kaaba has no compass', async () => {
    await openQibla({ currentLocation: toGpsFix(kaaba) });

    expect(getHeading('You are at the Kaaba')).toBeOnTheScreen();
    expect(queryCompass()).toBeNull();
  });

  test('the chosen city Mecca has no compass until there is a fix', async () => {
    await openQibla({
      currentLocation: makkah,
      arrange: grantLocation({ lat: 21.41, lon: kaaba.lon }),
    });
    expect(screen.getByText(/cannot tell which side/)).toBeOnTheScreen();
    expect(queryCompass()).toBeNull();

    await press('Allow location');

    expect(screen.getByLabelText('Bearing to the Kaaba: 0° from true north')).toBeOnTheScreen();
    expect(screen.getByText(/a small error in your position/)).toBeOnTheScreen();
  });
});

describe('after travel', () => {
  const travelScenario = { currentLocation: toGpsFix(london), timeZone: dubai.tz };

  test('there is no compass until the new fix arrives', async () => {
    await openQibla({ ...travelScenario, arrange: grantLocation(dubai, 3000) });
    expect(screen.getByText(/The Qibla will appear/)).toBeOnTheScreen();
    expect(queryCompass()).toBeNull();

    await settle(undefined, 3000);

    expect(screen.getByLabelText('Bearing to the Kaaba: 259° from true north')).toBeOnTheScreen();
  });

  test('a failed fix does not bring back the old bearing', async () => {
    await openQibla({ ...travelScenario, arrange: grantLocation(null) });

    expect(screen.getByText(/may point the wrong way/)).toBeOnTheScreen();
    expect(queryCompass()).toBeNull();
  });

  test('a chosen city needs confirmation and is then marked as another zone’s', async () => {
    await openQibla({ ...travelScenario, currentLocation: london });
    expect(queryCompass()).toBeNull();

    await press('I am still in London');

    expect(queryCompass()).toBeOnTheScreen();
    expect(screen.getByText(/This is the Qibla in London/)).toBeOnTheScreen();
  });
});
