import { Platform } from 'react-native';

let overrides = [];

/** Makes `Platform` report Android for the current test. Jest's default is iOS. */
export function mockAndroidPlatform(apiLevel = 34) {
  const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  overrides.push(osProperty.restore, versionSpy.mockRestore);
}

// `jest.restoreAllMocks()` would also erase the implementations in the libraries' own mocks.
afterEach(() => {
  overrides.forEach(restore => restore());
  overrides = [];
});
