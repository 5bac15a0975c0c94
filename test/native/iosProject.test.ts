import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import appJson from '../../app.json';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

const resolvePath = relativePath => path.join(IOS_DIRECTORY, relativePath);
const readSource = relativePath => readFileSync(resolvePath(relativePath), 'utf8');

const info = plist.parse(readSource('Aseel/Info.plist'));
const appDelegate = readSource('Aseel/AppDelegate.swift');
const { objects, rootObject } = parseXcodeProject(readSource('Aseel.xcodeproj/project.pbxproj'));
const appFontFiles = readdirSync(resolvePath('../assets/fonts'));

function findObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listFilePaths(objectId, parentPath = '') {
  const { children, path: ownPath = '', sourceTree } = objects[objectId];
  // The build and `pod install` create these.
  if (sourceTree === 'BUILT_PRODUCTS_DIR' || ownPath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentPath, ownPath);
  return children ? children.flatMap(childId => listFilePaths(childId, fullPath)) : [fullPath];
}

describe('the Xcode project', () => {
  test('refers only to files that exist', () => {
    const filePaths = listFilePaths(objects[rootObject].mainGroup);
    expect(filePaths).toContain('Aseel/AppDelegate.swift');
    expect(filePaths.filter(filePath => !existsSync(resolvePath(filePath)))).toEqual([]);
  });

  test('has no dangling object id', () => {
    const objectIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
    expect(objectIds.filter(objectId => !(objectId in objects))).toEqual([]);
  });

  test('bundles the fonts, images, translations and privacy manifest', () => {
    const resourceNames = findObjects('PBXResourcesBuildPhase')[0]
      .files.map(buildFileId => objects[objects[buildFileId].fileRef])
      .map(file => file.name ?? file.path);
    expect(resourceNames.sort()).toEqual(
      [...appFontFiles, 'Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'].sort(),
    );
  });

  test('builds app.aseel for iPhone, with its entitlements, in both configurations', () => {
    const [target] = findObjects('PBXNativeTarget');
    const buildSettings = objects[target.buildConfigurationList].buildConfigurations.map(
      configurationId => objects[configurationId].buildSettings,
    );
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.aseel',
      TARGETED_DEVICE_FAMILY: 1,
      CODE_SIGN_ENTITLEMENTS: 'Aseel/Aseel.entitlements',
    };
    expect(buildSettings).toMatchObject([expectedSettings, expectedSettings]);
  });
});

describe('Info.plist', () => {
  test('registers every app font and the icon font', () => {
    expect(info.UIAppFonts).toEqual([...appFontFiles, 'MaterialDesignIcons.ttf'].sort());
  });

  test('is portrait only', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('names a scene delegate that exists', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(configuration.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
    expect(appDelegate).toContain('class SceneDelegate:');
  });

  test('permits background fetch and no other background mode', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('names launch screen assets that exist', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;
    expect(readdirSync(resolvePath('Aseel/Images.xcassets'))).toEqual(
      expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`]),
    );
  });

  test.each([
    ['en', /^[ -~]+$/],
    ['ar', /^[^A-Za-z]+$/],
  ])('has its name and every permission text in %s', (language, scriptPattern) => {
    // A strings file is the body of a property list dictionary in the project file's syntax.
    const texts = parseXcodeProject(`{${readSource(`Aseel/${language}.lproj/InfoPlist.strings`)}}`);
    const keys = Object.keys(info).filter(key => /DisplayName|UsageDescription/.test(key));
    expect(texts).toEqual(
      Object.fromEntries(keys.map(key => [key, expect.stringMatching(scriptPattern)])),
    );
  });
});

test('the app delegate starts the component that index.js registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appJson.name}"`);
});

test("the layout does not follow the device's language", () => {
  expect(appDelegate).toContain('allowRTL(false)');
});

test('prayer reminders are entitled to be time sensitive', () => {
  expect(plist.parse(readSource('Aseel/Aseel.entitlements'))).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(plist.parse(readSource('Aseel/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app icon is 1024 pixels square with no alpha channel', async () => {
  const iconPath = resolvePath('Aseel/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
