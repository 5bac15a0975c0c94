import { getCounter, tapCounter } from '../counterQueries';
import { press, renderApp } from '../renderApp';

test('check 11: a tasbeeh count of 20 is gone after the app is closed', async () => {
  const app = await renderApp();
  const storedItems = new Map(app.services.storage.items);
  await press('Tasbeeh');
  await tapCounter(20);
  expect(getCounter()).toHaveAccessibleName('Count, 20 of 33');

  await app.restart();
  await press('Tasbeeh');

  expect(getCounter()).toHaveAccessibleName('Count, 0 of 33');
  expect(app.services.storage.items).toEqual(storedItems);
});
