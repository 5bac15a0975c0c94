import * as v from 'valibot';
import { findFaults } from '../../test/content/findFaults';
import { getContentEntries } from '../../test/content/getContentEntries';

test('every entry of every content file matches its schema', () => {
  const faults = findFaults(getContentEntries(), ({ schema, value }) =>
    v.safeParse(schema, value).issues?.map(issue => `${v.getDotPath(issue)} ${issue.message}`),
  );
  expect(faults).toEqual([]);
});
