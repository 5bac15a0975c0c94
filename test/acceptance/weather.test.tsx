import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('check 12: offline with weather moments on, Today shows no weather card or error', async () => {
  const { services } = await renderApp({ settings: { weatherMoments: true } });

  expect(services.weatherSource.requests).not.toEqual([]);
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  expect(screen.queryByText(/rain|thunder|wind|weather|could not|try again/i)).toBeNull();
});
