/** A file from outside the app. Nothing has been copied yet. */
export interface IncomingFile {
  name: string;
  /** Some providers don't tell. */
  sizeBytes: number | undefined;
  copyTo: (path: string) => Promise<void>;
}

/** The ways in which files come into the app. A cancelled picker gives no files. */
export interface Inbox {
  pickFiles: () => Promise<IncomingFile[]>;
  pickPhotos: (options: { several: boolean }) => Promise<IncomingFile[]>;
  /** Hears of files from the share sheet and "Open with", also those that launched the app, until it is stopped. */
  listen: (receive: (files: IncomingFile[]) => Promise<void>) => () => void;
  /** Writes a photo in any format that the phone reads as an upright JPEG. */
  convertToJpeg: (from: string, to: string) => Promise<void>;
}

/** The ways in which things leave the app, each at the user's tap. */
export interface Outbox {
  share: (file: { path: string; fileName: string; mimeType: string }) => Promise<void>;
  /** Resolves when the print dialog has closed, and keeps no copy. */
  printPdf: (path: string) => Promise<void>;
  openLink: (url: string) => Promise<void>;
}
