import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { press, renderApp } from '../../../test/renderApp';

const NOTICE_PATTERN = /^Tanzil Quran Text\. Copyright .*http:\/\/tanzil\.net\/updates\/$/;

test('About opens from Settings and shows the version of package.json', async () => {
  await renderApp({ link: 'Settings' });

  await press(/^About Aseel/);

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('it states the origin and the limits of the texts', async () => {
  await renderApp({ link: 'About' });

  expect(screen.getByText('The Arabic is machine-checked')).toBeOnTheScreen();
  expect(screen.getByText('The other text is model-written')).toBeOnTheScreen();
  expect(screen.getByText('No scholar has reviewed it')).toBeOnTheScreen();
});

test('Tanzil is credited with its notice and a link', async () => {
  const { services } = await renderApp({ link: 'About' });

  await press(/^Tanzil Project/, 'link');

  expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  expect(services.device.openedTargets).toEqual(['https://tanzil.net']);
});

test('the cities and the fonts are credited with their licences', async () => {
  await renderApp({ link: 'About' });

  expect(screen.getByRole('link', { name: /^GeoNames.*CC BY 4\.0$/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('link', { name: /Open Font License/ })).toHaveLength(2);
});

test('a link that fails to open shows its URL', async () => {
  const { services } = await renderApp({ link: 'About' });
  services.device.openUrl = () => Promise.reject(new Error('No activity handles the URL'));

  await press(/^GeoNames/, 'link');

  expect(screen.getByText(/could not be opened.*https:\/\/www\.geonames\.org/)).toBeOnTheScreen();
});

test('the Arabic interface shows the English notice only on request', async () => {
  await renderApp({ link: 'About', settings: { language: 'ar' } });
  expect(screen.queryByText(/[A-Za-z]/)).toBeNull();

  await press('إشعار الحقوق بالإنجليزية');

  expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
});
