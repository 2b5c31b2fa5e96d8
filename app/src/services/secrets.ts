/** Values that the Keychain or the Keystore guards. They never move to another phone. */
export interface Secrets {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  /** In hex. */
  sha256: (text: string) => Promise<string>;
}
