import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StatusBar } from 'react-native';
import { renderApp, settle } from '../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test("on Android a screen's body ends above the keyboard", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp({ link: 'Tabs/Library' });
  const [body] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).slice(-1);
  const [hostView] = body.findAll(node => typeof node.type === 'string');
  const layout = { x: 0, y: 100, width: 390, height: 744 };

  await settle(() => fireEvent(hostView, 'layout', { persist() {}, nativeEvent: { layout } }));
  await settle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 544 } }),
  );

  expect(hostView).toHaveStyle({ paddingBottom: 300 });
});

test("the status bar is light over a sheet's scrim", async () => {
  await renderApp({ link: 'PrayerDetail?prayer=asr' });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test("a sheet's escape handler is on a view that is not flattened", async () => {
  await renderApp({ link: 'PrayerDetail?prayer=asr' });

  expect(screen.root.find(node => node.props.onAccessibilityEscape).props.collapsable).toBe(false);
});

test('a live region is not flattened', async () => {
  await renderApp({ link: 'Timetable' });
  const regions = screen.root.findAllByProps({ 'aria-live': 'polite' });

  expect(new Set(regions.map(region => region.props.collapsable))).toEqual(new Set([false]));
});
