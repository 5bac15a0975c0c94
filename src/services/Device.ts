import type { TimeZone } from '../domain/time/types';

/** The phone's own settings. Each getter reads the current value. */
export interface Device {
  getTimeZone(): TimeZone;
  uses24HourClock(): boolean;
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2. */
  getCountryCode(): string;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
