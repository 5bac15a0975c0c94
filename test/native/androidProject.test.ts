import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appJson from '../../app.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../android/app/src');
const LIST_ELEMENTS = ['uses-permission', 'exclude', 'color', 'item', 'style'];

function readSource(relativePath) {
  return readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8');
}

function readXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && LIST_ELEMENTS.includes(name),
  });
  return parser.parse(readSource(relativePath), true);
}

const { manifest } = readXml('main/AndroidManifest.xml');
const releaseManifest = readXml('release/AndroidManifest.xml').manifest;

test('the release declares only foreground location, notifications and exact alarms', () => {
  const removedNames = releaseManifest['uses-permission']
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);
  const declaredNames = manifest['uses-permission'].map(permission => permission['android:name']);
  expect(declaredNames.filter(name => !removedNames.includes(name))).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test("the release removes every library's INTERNET permission", () => {
  expect(releaseManifest['uses-permission']).toContainEqual({
    'android:name': 'android.permission.INTERNET',
    'tools:node': 'remove',
  });
});

test('the exact alarm permission has no maximum API level', () => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'tools:remove': 'android:maxSdkVersion',
  });
});

test('backup is disabled and the extraction rules apply', () => {
  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', section => {
  const rules = readXml('main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  expect(rules[section].exclude.map(rule => rule.domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
  );
});

test('the activity is portrait only', () => {
  expect(manifest.application.activity['android:screenOrientation']).toBe('portrait');
});

test('the activity starts the component that index.js registers', () => {
  expect(readSource('main/java/app/aseel/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test("views can be right-to-left, but do not follow the device's language", () => {
  expect(manifest.application['android:supportsRtl']).toBe('true');
  expect(readSource('main/java/app/aseel/MainApplication.kt')).toContain('allowRTL(this, false)');
});

test.each([
  ['values', 'Aseel'],
  ['values-ar', 'أصيل'],
])('the app name in %s is %s', (directory, expectedName) => {
  expect(readXml(`main/res/${directory}/strings.xml`).resources.string['#text']).toBe(expectedName);
});

test.each([
  ['values', '#F7F3E9'],
  ['values-night', '#0C1714'],
])('the launch background in %s is %s', (directory, expectedColor) => {
  expect(readXml(`main/res/${directory}/colors.xml`).resources.color).toContainEqual({
    name: 'background',
    '#text': expectedColor,
  });
});

test('text views wrap by glyph advance', () => {
  const items = readXml('main/res/values/styles.xml').resources.style.flatMap(style => style.item);
  expect(items.find(item => item.name === 'android:useBoundsForWidth')['#text']).toBe(false);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('every icon exists at %s', density => {
  const adaptiveIcon = readXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'];
  const references = [
    manifest.application['android:icon'],
    ...['background', 'foreground', 'monochrome'].map(
      layer => adaptiveIcon[layer]['android:drawable'],
    ),
    '@drawable/ic_notification',
  ];
  const missingFiles = references
    .map(reference => reference.replace(/^@(\w+)\/(\w+)$/, `main/res/$1-${density}/$2.png`))
    .filter(relativePath => !existsSync(path.join(SOURCE_DIRECTORY, relativePath)));
  expect(missingFiles).toEqual([]);
});
