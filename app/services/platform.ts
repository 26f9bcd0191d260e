/** The release backend. Set it before a release build; it must be HTTPS. */
const RELEASE_SERVER = 'https://api.small-business-analytics.example';
/** On Android, `adb reverse tcp:3000 tcp:3000` makes this reachable. */
const DEVELOPMENT_SERVER = 'http://localhost:3000';

export const SERVER_ADDRESS: string = __DEV__
  ? DEVELOPMENT_SERVER
  : RELEASE_SERVER;

/** Text scaling that the app must do itself; phones do all of it. */
export const MANUAL_TEXT_SCALE: number = 1;
