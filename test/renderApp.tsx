import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createScenario, readStoredRecord, type Scenario } from './createScenario';
import type { FakeServices } from './fakes/createFakeServices';

/** Longer than the app's debounce and animations, and shorter than any of its timeouts. */
const SETTLE_DURATION_MS = 500;

/** Runs `action`, then the timers and promises that it starts. */
export async function settle(action?: () => unknown, durationMs = SETTLE_DURATION_MS) {
  await act(async () => {
    action?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessible name, then settles. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function launchApp(services: FakeServices) {
  // A copy has a new identity, so the app starts with empty memory, as a new process does.
  render(<App services={{ ...services }} />);
  await settle();
}

/** Launches the whole app on fakes, under Jest's fake timers. */
export async function renderApp(scenario?: Scenario) {
  jest.useFakeTimers();
  const services = createScenario(scenario);
  await launchApp(services);
  return {
    services,
    readRecord: (key: string) => readStoredRecord(services, key),
    setNow: (isoInstant: string) => settle(() => services.clock.setNow(Date.parse(isoInstant))),
    /** Sends the app to the background, runs `action` there, and returns to the foreground. */
    async reopenAfter(action?: () => unknown) {
      await settle(() => services.lifecycle.setInForeground(false));
      await settle(action);
      await settle(() => services.lifecycle.setInForeground(true));
    },
    /** Closes the app, runs `action`, and launches it again on the same storage. */
    async restart(action?: () => unknown) {
      screen.unmount();
      action?.();
      await launchApp(services);
    },
  };
}
