export interface Clock {
  now(): Date;
  /** Makes `Date` use the phone's time zone again, if that has changed. May restart the app. */
  followTimeZone(): Promise<void>;
}
