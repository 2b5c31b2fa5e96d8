// The rules for what users type into the tools.
import {
  MAX_WATERMARK_LENGTH,
  MIN_PASSWORD_LENGTH,
  WATERMARK_OPACITY,
  type Watermark,
} from '@folio/contract/engine/pdf-tools';
import { MEGABYTE } from '@folio/contract/formats';
import { parsePageRanges } from '@folio/contract/text/page-ranges';
import { number, object, ref, string, type ObjectSchema } from 'yup';
import { describeError } from '../../i18n/describe-error';
import type { Translate } from '../../i18n/i18n';

/** A file that has yet to become a PDF has no `pageCount`. The job then checks the ranges. */
export function splitForm(t: Translate, pageCount: number | undefined): ObjectSchema<{ ranges: string }> {
  return object({
    ranges: string()
      .required(t('errors.rangeMissing'))
      .test((ranges, { createError }) => {
        try {
          return pageCount === undefined || parsePageRanges(ranges, pageCount).length > 0;
        } catch (error) {
          return createError({ message: () => describeError(t, error).message });
        }
      }),
  });
}

export function watermarkForm(t: Translate): ObjectSchema<Watermark> {
  return object({
    text: string()
      .trim()
      .required(t('pdfTools.watermark.textMissing'))
      .max(MAX_WATERMARK_LENGTH, t('pdfTools.watermark.textTooLong', { max: MAX_WATERMARK_LENGTH })),
    opacity: number().required().min(WATERMARK_OPACITY.min).max(WATERMARK_OPACITY.max),
    angle: number().required(),
  });
}

export function protectForm(t: Translate): ObjectSchema<{ password: string; repeated: string }> {
  return object({
    password: string()
      .defined()
      .min(MIN_PASSWORD_LENGTH, t('pdfTools.protect.tooShort', { min: MIN_PASSWORD_LENGTH })),
    repeated: string()
      .defined()
      .oneOf([ref('password')], t('pdfTools.protect.different')),
  });
}

/** Reads "1,5", "1.5 MB" or "500 kB". A megabyte is a million bytes, so that it fits however the recipient counts. */
export function bytesIn(size: string): number {
  const [, amount, unit] = /^\s*(\d*[.,]?\d*)\s*(?:([km])b?)?\s*$/i.exec(size) ?? [];
  return Math.round(Number(amount?.replace(',', '.')) * (unit?.toLowerCase() === 'k' ? 1000 : MEGABYTE));
}

export function shrinkForm(t: Translate, currentBytes: number): ObjectSchema<{ size: string }> {
  return object({
    size: string()
      .defined()
      .test('readable', t('pdfTools.shrink.unreadable'), (size) => bytesIn(size) > 0)
      .test('smaller', t('pdfTools.shrink.smallEnough'), (size) => !(bytesIn(size) >= currentBytes)),
  });
}
