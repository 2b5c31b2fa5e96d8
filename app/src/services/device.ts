export interface Device {
  /** The user's languages as BCP 47 tags, the preferred one first. */
  locales: () => string[];
  /** An IANA name, like "Europe/Berlin". */
  timeZone: () => string;
  /** From a secure source. */
  randomUuid: () => string;
  /** Keeps the screen on until `work` has ended. */
  keepAwake: <T>(work: () => Promise<T>) => Promise<T>;
  /** Opens the app's page in the system's settings. */
  openSettings: () => Promise<void>;
}

export interface Clipboard {
  read: () => Promise<string>;
  write: (text: string) => Promise<void>;
}
