// Compares the calculation with published timetables and other independent reference data.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { checkMethods } from './checkMethods';
import { checkQibla } from './checkQibla';
import { checkRamadan } from './checkRamadan';
import { checkSolarEvents } from './checkSolarEvents';
import { checkTimetable } from './checkTimetable';

const REQUIRED_ENTRIES = [
  'timetables',
  'solar-events.json',
  'ramadan.json',
  'methods.json',
  'qibla.json',
];
const MAX_PRINTED_FAILURES = 10;

function exitWithUsage(reason: string): never {
  console.error(`${reason}\nUsage: npm run verify:timetables -- <reference_directory>`);
  process.exit(2);
}

const referenceDirectory = process.argv[2] ?? exitWithUsage('reference_directory is required.');
const missingEntries = REQUIRED_ENTRIES.filter(
  name => !existsSync(path.join(referenceDirectory, name)),
);
if (missingEntries.length > 0) {
  exitWithUsage(`"${referenceDirectory}" lacks ${missingEntries.join(', ')}.`);
}

function readJson<T>(...segments: string[]): T {
  return JSON.parse(readFileSync(path.join(referenceDirectory, ...segments), 'utf8'));
}

const timetableNames = readdirSync(path.join(referenceDirectory, 'timetables')).filter(name =>
  name.endsWith('.json'),
);
if (timetableNames.length === 0) {
  exitWithUsage(`"${referenceDirectory}" has no JSON file in timetables.`);
}

const results = [
  ...timetableNames.map(name => checkTimetable(readJson('timetables', name))),
  checkSolarEvents(readJson('solar-events.json')),
  checkRamadan(readJson('ramadan.json')),
  checkMethods(readJson('methods.json')),
  ...checkQibla(readJson('qibla.json')),
];
for (const { name, summary, failures } of results) {
  console.log(
    `${failures.length === 0 ? 'PASS' : `FAIL (${failures.length})`} ${name}: ${summary}`,
  );
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURES)) {
    console.log(`  ${failure}`);
  }
}
process.exitCode = results.some(({ failures }) => failures.length > 0) ? 1 : 0;
