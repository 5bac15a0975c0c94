import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../../../test/renderApp';

async function beginFirstLaunch(arrange) {
  const app = await renderApp({ isFreshInstall: true, arrange });
  await press('Begin');
  return app;
}

async function openLocationStep(arrange) {
  const app = await beginFirstLaunch(arrange);
  await press('Skip');
  await press('Continue');
  return app;
}

test('the welcome screen says that the app is private and offline', async () => {
  await renderApp({ isFreshInstall: true });

  expect(screen.getAllByText(/^(Private|Works without a connection)$/)).toHaveLength(2);
});

test('an Arabic phone starts in Arabic, right to left', async () => {
  await renderApp({
    isFreshInstall: true,
    arrange: ({ device }) => (device.languageCodes = ['ur', 'ar']),
  });

  expect(screen.getByTestId('direction-rtl')).toHaveTextContent(/أصيل/);
});

test('the language can be switched before beginning', async () => {
  await renderApp({ isFreshInstall: true });

  await press('العربية');

  expect(screen.getByRole('button', { name: 'ابدأ' })).toBeOnTheScreen();
});

test('skipping every step leaves the defaults', async () => {
  const app = await openLocationStep();

  await press('Skip');

  expect(app.readRecord('settings')).toMatchObject({
    onboarded: true,
    school: null,
    asr: 'standard',
    method: 'MuslimWorldLeague',
  });
});

test.each([
  ['Hanafi', /^Hanafi/],
  ['Maliki', /^Standard/],
])('the %s school preselects its Asr', async (school, asrName) => {
  await beginFirstLaunch();

  await press(school, 'radio');
  await press('Continue');

  expect(screen.getByRole('radio', { name: asrName })).toBeChecked();
});

test('the method list marks the one that is customary in the phone’s country', async () => {
  await beginFirstLaunch(({ device }) => (device.countryCode = 'MY'));

  await press('Skip');

  expect(
    screen.getByRole('radio', { name: /^JAKIM.*Malaysia: the customary method/ }),
  ).not.toBeChecked();
});

test('allowing location leads to Today’s times', async () => {
  await openLocationStep();

  await press('Allow location');

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

test('choosing a city leads to Today’s times', async () => {
  await openLocationStep();

  await press('Choose city');
  await typeText('City name', 'makkah');
  await press(/^Mecca, Saudi Arabia/);

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

test('first launch is not shown again', async () => {
  const app = await openLocationStep();
  await press('Skip');

  await app.restart();

  expect(screen.getByText('Set location to see times')).toBeOnTheScreen();
});
