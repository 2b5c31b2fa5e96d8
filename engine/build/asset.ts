export interface Asset {
  /** What the page asks for. */
  name: string;
  bytes: Uint8Array;
}
