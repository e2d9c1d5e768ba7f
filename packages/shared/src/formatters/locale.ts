export interface DeviceLocale {
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Monday, as in the API. */
  firstWeekday: number;
  timezone: string;
}

let deviceLocale: DeviceLocale = {
  languageTag: "en-GB",
  uses24HourClock: true,
  firstWeekday: 0,
  timezone: "UTC",
};

/** The entry point calls this once, before anything is formatted. */
export function setDeviceLocale(locale: DeviceLocale): void {
  deviceLocale = locale;
}

export function getDeviceLocale(): DeviceLocale {
  return deviceLocale;
}
