/** Every way that work can fail which the user hears of in its own words. */
export type ErrorCode =
  // A file can't be opened
  | 'fileTooLarge'
  | 'fileEmpty'
  | 'fileCorrupt'
  | 'fileUnreadable'
  | 'oldOfficeFormat'
  | 'unknownFormat'
  | 'unknownEncryption'
  | 'textNotUtf8'
  | 'inflatesTooFar'
  | 'nestedTooDeeply'
  // The relay and AI
  | 'offline'
  | 'noRelay'
  | 'relayUnreachable'
  | 'relayUnavailable'
  | 'unknownRecoveryCode'
  | 'dailyCeiling'
  | 'needsConsent'
  | 'overQuota'
  | 'jobClosed'
  | 'aiBusy'
  | 'aiTimedOut'
  | 'aiFailed'
  | 'aiDeclined'
  | 'noTextForAi'
  | 'tooMuchTextForAi'
  // Editing a workbook
  | 'sheetProtected'
  | 'workbookProtected'
  | 'pivotLocked'
  | 'partOfArray'
  | 'notAWorksheet'
  | 'rowsAreFiltered'
  | 'partOfMergedCells'
  | 'mergeHidesValues'
  | 'wouldBreakTable'
  | 'noRoomOnSheet'
  | 'tooManyCells'
  | 'cellTextTooLong'
  | 'ambiguousNumber'
  | 'ambiguousThousands'
  | 'formulaInvalid'
  | 'wrongArgumentCount'
  | 'noSuchSheet'
  | 'sheetNameInvalid'
  | 'sheetNameTaken'
  // Passwords
  | 'needsPassword'
  | 'wrongPassword'
  // The phone and the engine page
  | 'diskFull'
  | 'engineStopped'
  | 'webViewTooOld'
  | 'accessDenied'
  | 'draftDamaged'
  | 'notALibraryArchive'
  | 'slideTooFull'
  // Scanning and text recognition
  | 'cameraFailed'
  | 'notAPhoto'
  | 'recognitionFailed'
  | 'nothingRecognized'
  | 'alreadySearchable'
  // PDF tools
  | 'mergeCount'
  | 'mergeTooLarge'
  | 'pdfTooComplex'
  | 'tooLargeToProtect'
  | 'rangeMissing'
  | 'rangeUnreadable'
  | 'rangeOutside'
  | 'rangeBackwards'
  | 'doesNotFit'
  // The Word editor
  | 'textNotFound'
  // Conversion
  | 'noSuchConversion'
  | 'nothingToConvert'
  | 'noTables'
  | 'partOnlyForWord'
  | 'tooLongToConvert'
  // Translation
  | 'nothingToTranslate'
  | 'noSuchPack'
  | 'packNeedsConnection'
  | 'downloadInterrupted'
  | 'packDamaged'
  | 'translatorFailed'
  // Any call
  | 'noSuchPage'
  | 'layoutFailed'
  | 'cancelled'
  | 'unexpected';

/** Values that the message for a code names, such as a limit or a page number. */
export type ErrorDetails = Record<string, string | number>;

/** An error as it crosses a channel. `message` is for developers; users see the text for `code`. */
export interface Failure {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

export class FolioError extends Error implements Failure {
  override readonly name = 'FolioError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string = code, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Goes by name, because the engine page and the bundles that it loads each hold their own copy of the class. */
export function isFolioError(error: unknown): error is FolioError {
  return error instanceof Error && error.name === 'FolioError';
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return isFolioError(error) && error.code === code;
}

/** How V8 and JavaScriptCore end a reader that follows thousands of tables, tags or brackets into one another. */
const STACK_OVERFLOW = 'RangeError: Maximum call stack size exceeded';

export function toFailure(error: unknown): Failure {
  if (isFolioError(error)) return { code: error.code, message: error.message, details: error.details };
  const message = String(error);
  return {
    code: message.startsWith(STACK_OVERFLOW) ? 'nestedTooDeeply' : 'unexpected',
    message,
    details: {},
  };
}

/** Keeps an error that already has a code, and gives `code` to any other. */
export function withCode(error: unknown, code: ErrorCode): FolioError {
  return isFolioError(error) ? error : new FolioError(code, String(error));
}
