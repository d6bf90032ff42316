import { z } from 'zod';

import {
  formatAtOffset,
  getDeviceUtcOffsetMinutes,
  instantSchema,
} from '../time';
import type { UserProfile } from '../user';

export const FREE_IDENTIFICATIONS_PER_MONTH = 3;

/** The state that belongs to the device, whichever user is signed in. */
export const usageSchema = z.object({
  /** The latest time seen. Only server time can decrease it. */
  trustedNow: instantSchema.default(0),
  /** How far the device clock was ahead of server time at the last status request. */
  clockAheadMs: z.number().min(0).default(0),
  /** Free identifications used, by `YYYY-MM`. */
  countsByMonth: z.record(z.string(), z.int().min(0)).default({}),
  /** The IDs of the most recently counted identifications. */
  countedIds: z.array(z.string()).default([]),
});
export type Usage = z.infer<typeof usageSchema>;

type ServerCount = Pick<UserProfile, 'freeIdsMonth' | 'freeIdsUsedMonth'>;

/** Returns the calendar month of `instant` as `YYYY-MM`. */
export function getMonthKey(
  instant: number,
  utcOffsetMinutes: number = getDeviceUtcOffsetMinutes(instant)
): string {
  return formatAtOffset(instant, utcOffsetMinutes, 'yyyy-MM');
}

export function getServerCount(server: ServerCount, month: string): number {
  return server.freeIdsMonth === month ? server.freeIdsUsedMonth : 0;
}

/** Returns the greater of the device's and the server's count for the current month. */
export function getUsedCount(usage: Usage, server: ServerCount): number {
  const month = getMonthKey(usage.trustedNow);
  return Math.max(
    usage.countsByMonth[month] ?? 0,
    getServerCount(server, month)
  );
}

function setUsedCount(usage: Usage, usedCount: number): Usage {
  const month = getMonthKey(usage.trustedNow);
  return {
    ...usage,
    countsByMonth: { ...usage.countsByMonth, [month]: usedCount },
  };
}

/** Counts `identificationId` once, however often it is passed. */
export function countIdentification(
  usage: Usage,
  server: ServerCount,
  identificationId: string
): Usage {
  if (usage.countedIds.includes(identificationId)) return usage;
  return {
    ...setUsedCount(usage, getUsedCount(usage, server) + 1),
    countedIds: [...usage.countedIds, identificationId].slice(
      -FREE_IDENTIFICATIONS_PER_MONTH
    ),
  };
}

/** Copies a greater server count to the device, so that it outlasts a sign-out. */
export function applyServerCount(usage: Usage, server: ServerCount): Usage {
  return setUsedCount(usage, getUsedCount(usage, server));
}

export function applyDeviceTime(usage: Usage, deviceNow: number): Usage {
  const correctedNow = deviceNow - usage.clockAheadMs;
  if (correctedNow >= usage.trustedNow)
    return { ...usage, trustedNow: correctedNow };

  // The clock was set back, so `clockAheadMs` no longer describes it.
  return {
    ...usage,
    trustedNow: Math.max(usage.trustedNow, deviceNow),
    clockAheadMs: 0,
  };
}

/** Adopts `serverNow`. A count dated in a later month moves to the month of `serverNow`. */
export function applyServerTime(
  usage: Usage,
  serverNow: number,
  deviceNow: number
): Usage {
  const currentMonth = getMonthKey(serverNow);
  const countsByMonth: Usage['countsByMonth'] = {};
  for (const [month, count] of Object.entries(usage.countsByMonth)) {
    const correctedMonth = month > currentMonth ? currentMonth : month;
    countsByMonth[correctedMonth] =
      (countsByMonth[correctedMonth] ?? 0) + count;
  }
  return {
    ...usage,
    countsByMonth,
    trustedNow: serverNow,
    clockAheadMs: Math.max(0, deviceNow - serverNow),
  };
}
