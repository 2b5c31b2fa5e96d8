import { DateTime, IANAZone } from 'luxon';
import type { Install } from './installs';

const DEFAULT_TIME_ZONE = 'Europe/Berlin';
const MONTH_FORMAT = 'yyyy-MM';

export interface QuotaMonth {
  /** Like "2027-01". */
  month: string;
  monthEndsAt: Date;
}

/**
 * The month that an install is in. Its end is fixed when it begins, in the zone that the device is in then,
 * and months only go forwards. So a change of zone can neither end a month early nor bring one back.
 */
export function currentMonth(install: Install, timeZone: string | undefined, now: Date): QuotaMonth {
  const { month, monthEndsAt } = install;
  if (month && monthEndsAt && now < monthEndsAt) return { month, monthEndsAt };

  // Luxon remembers each spelling of a zone for good, so it is given only one.
  const zone = timeZone && IANAZone.isValidZone(timeZone) ? timeZone.toLowerCase() : DEFAULT_TIME_ZONE;
  const onCalendar = DateTime.fromJSDate(now, { zone });
  const earliest = month
    ? DateTime.fromFormat(month, MONTH_FORMAT, { zone }).plus({ months: 1 })
    : onCalendar;
  const day = DateTime.max(onCalendar, earliest);
  return {
    month: day.toFormat(MONTH_FORMAT),
    monthEndsAt: day.plus({ months: 1 }).startOf('month').toJSDate(),
  };
}

export function monthBefore(now: Date): string {
  return DateTime.fromJSDate(now, { zone: 'utc' }).minus({ months: 1 }).toFormat(MONTH_FORMAT);
}
