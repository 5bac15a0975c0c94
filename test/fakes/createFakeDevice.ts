export function createFakeDevice(timeZone: string) {
  const device = {
    timeZone,
    is24Hour: true,
    languageCodes: ['en'],
    countryCode: 'GB',
    /** URLs, and `app-settings` for the system settings. */
    openedTargets: [] as string[],
    getTimeZone: () => device.timeZone,
    uses24HourClock: () => device.is24Hour,
    getLanguageCodes: () => device.languageCodes,
    getCountryCode: () => device.countryCode,
    openAppSettings: () => device.openUrl('app-settings'),
    async openUrl(url: string) {
      device.openedTargets.push(url);
    },
  };
  return device;
}
