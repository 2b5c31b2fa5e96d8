import { randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 100 bits, so it can't be guessed. */
export function newRecoveryCode(): string {
  return randomCode(20);
}

export function newInvoiceReference(): string {
  return randomCode(12);
}

/** A code as it was issued, however a person or a bank statement has spelt it. */
export function tidyCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');
}

function randomCode(length: number): string {
  return tidyCode(Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));
}
