/** The phone's own lock: its biometrics, or else its passcode. */
export interface DeviceLock {
  isSetUp: () => Promise<boolean>;
  /** Whether the user has proved to be the phone's owner. */
  authenticate: (reason: string) => Promise<boolean>;
  /** Keeps the system from taking a picture of the app for its task switcher, where it can be asked to. */
  hideInTaskSwitcher: (isHidden: boolean) => Promise<void>;
}
