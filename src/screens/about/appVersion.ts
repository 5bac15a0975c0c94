/** Equals `version` in package.json, which is not imported because Metro would bundle all of it. */
export const APP_VERSION = '1.0.0';
