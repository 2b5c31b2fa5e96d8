/** Expo's modules name each of their errors with a code like "ERR_PICKER_CANCELLED". */
export function hasNativeCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
