export interface PickedFolder {
  uri: string;
  name: string;
}

/** Folders outside the app, to which it keeps its access over restarts. */
export interface Folders {
  /** Gives nothing if the user closes the picker. */
  pick: () => Promise<PickedFolder | undefined>;
  /** Never overwrites: a name that is taken gets a number. */
  copyInto: (folder: PickedFolder, file: { path: string; fileName: string }) => Promise<void>;
}
