import { createScenario } from '../../test/createScenario';
import fixture from '../../test/fixtures/storedFormatVersion1.json';
import { createRecordStores } from './createRecordStores';

const KEYS = Object.keys(fixture);
const DISPOSABLE_KEYS = ['prayedMark', 'scheduledReminders', 'weatherHistory'];
const DURABLE_KEYS = KEYS.filter(key => !DISPOSABLE_KEYS.includes(key));

/** Stores over the fixture, with `overrides` replacing the stored text of some keys. */
function createStores(overrides = {}) {
  const services = createScenario({ isFreshInstall: true });
  KEYS.forEach(key =>
    services.storage.items.set(key, overrides[key] ?? JSON.stringify(fixture[key])),
  );
  const records = createRecordStores(services);
  const synchronizeAll = () =>
    Promise.all(Object.values(records).map(record => record.synchronize()));
  return { records, storage: services.storage, synchronizeAll };
}

async function loadStores(overrides) {
  const stores = createStores(overrides);
  await stores.synchronizeAll();
  return stores;
}

const copyFixtureData = key => JSON.parse(JSON.stringify(fixture[key].data));
const toStoredText = (data, version = 1) => JSON.stringify({ version, data });

function addUnknownField(key) {
  const data = copyFixtureData(key);
  (Array.isArray(data) ? data[0] : data).unknownField = 'kept';
  return toStoredText(data);
}

const DAMAGE_KINDS = {
  truncated: key => JSON.stringify(fixture[key]).slice(0, -9),
  'of the wrong type': () => toStoredText('text'),
  'extended by an unknown field': addUnknownField,
};

test('the fixture covers every record', () => {
  expect(Object.keys(createStores().records)).toEqual(KEYS);
});

describe.each(KEYS)('%s', key => {
  test('opens whole from format version 1', async () => {
    const { records } = await loadStores();

    expect(records[key].getValue()).toEqual(fixture[key].data);
  });

  test.each(['truncated', 'of the wrong type'])('falls back to its default when %s', async kind => {
    const { records } = await loadStores({ [key]: DAMAGE_KINDS[kind](key) });

    expect(records[key].getValue()).toEqual(records[key].getInitialState().value);
  });

  test.each(Object.keys(DAMAGE_KINDS))('leaves the other records intact when %s', async kind => {
    const { records } = await loadStores({ [key]: DAMAGE_KINDS[kind](key) });

    const otherKeys = KEYS.filter(otherKey => otherKey !== key);
    expect(otherKeys.map(k => records[k].getValue())).toEqual(otherKeys.map(k => fixture[k].data));
  });

  test('keeps its known fields beside an unknown one', async () => {
    const { records } = await loadStores({ [key]: addUnknownField(key) });

    expect(records[key].getValue()).toEqual(fixture[key].data);
  });

  test('shows what it can read of a newer version', async () => {
    const { records } = await loadStores({ [key]: toStoredText(fixture[key].data, 2) });

    expect(records[key].getValue()).toEqual(fixture[key].data);
  });

  test('writes nothing after a failed read', async () => {
    const { records, storage, synchronizeAll } = createStores();
    storage.unreadableKeys = [key];

    records[key].update(() => null);
    await synchronizeAll();

    expect(JSON.parse(storage.items.get(key))).toEqual(fixture[key]);
    expect(records[key].getState().fault).toBe('readFailed');
  });

  test('opens once a failed read is retried', async () => {
    const { records, storage, synchronizeAll } = createStores();
    storage.unreadableKeys = [key];
    await synchronizeAll();

    storage.unreadableKeys = [];
    await synchronizeAll();

    expect(records[key].getState()).toEqual({
      value: fixture[key].data,
      isLoaded: true,
      fault: null,
    });
  });

  test('reports a failed write and saves the change on a retry', async () => {
    const { records, storage, synchronizeAll } = await loadStores();
    const defaultValue = records[key].getInitialState().value;
    storage.isWriteFailing = true;
    records[key].update(() => defaultValue);
    await synchronizeAll();
    expect(records[key].getState().fault).toBe('writeFailed');

    storage.isWriteFailing = false;
    await synchronizeAll();

    expect(storage.items.get(key)).toBe(toStoredText(defaultValue));
    expect(records[key].getState().fault).toBeNull();
  });

  test('applies a change made before loading to the stored value', async () => {
    const { records, storage, synchronizeAll } = createStores();

    records[key].update(value => ({ previous: value }));
    await synchronizeAll();

    expect(JSON.parse(storage.items.get(key)).data).toEqual({ previous: fixture[key].data });
  });
});

describe.each(DURABLE_KEYS)('%s', key => {
  test.each(Object.keys(DAMAGE_KINDS))(
    'is backed up before it is overwritten when %s',
    async kind => {
      const damagedText = DAMAGE_KINDS[kind](key);
      const { records, storage, synchronizeAll } = await loadStores({ [key]: damagedText });

      records[key].update(() => copyFixtureData(key));
      await synchronizeAll();

      const backups = [...storage.items].filter(([name]) => name.startsWith(`${key}.backup.`));
      expect(backups.map(([, text]) => text)).toEqual([damagedText]);
    },
  );

  test('of a newer version is never overwritten', async () => {
    const newerText = toStoredText(fixture[key].data, 2);
    const { records, storage, synchronizeAll } = await loadStores({ [key]: newerText });

    records[key].update(() => copyFixtureData(key));
    await synchronizeAll();

    expect(storage.items.get(key)).toBe(newerText);
    expect(records[key].getState().fault).toBe('newerVersion');
  });
});

test.each(DISPOSABLE_KEYS)('%s leaves no backup behind', async key => {
  const { records, storage, synchronizeAll } = await loadStores({ [key]: addUnknownField(key) });

  records[key].update(() => copyFixtureData(key));
  await synchronizeAll();

  expect([...storage.items.keys()]).toEqual(KEYS);
});

test('a bad setting falls back alone', async () => {
  const stored = copyFixtureData('settings');
  const { records } = await loadStores({
    settings: toStoredText({
      ...stored,
      method: 'Unknown',
      reminders: { ...stored.reminders, offsetMin: 99 },
    }),
  });

  expect(records.settings.getValue()).toEqual({
    ...stored,
    method: 'MuslimWorldLeague',
    reminders: { ...stored.reminders, offsetMin: 0 },
  });
});

test('a bad list item is dropped alone', async () => {
  const items = copyFixtureData('savedItems');
  const { records } = await loadStores({
    savedItems: toStoredText([items[0], { duaId: 7 }, items[1]]),
  });

  expect(records.savedItems.getValue()).toEqual(items);
});

test('a location with an unknown zone is not used', async () => {
  const location = { ...fixture.currentLocation.data, tz: 'Mars/Olympus' };
  const { records } = await loadStores({ currentLocation: toStoredText(location) });

  expect(records.currentLocation.getValue()).toBeNull();
});
