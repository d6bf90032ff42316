import { format } from 'date-fns/format';

import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import type { Partition } from '@/lib/storage/partition';
import type { Session } from '@/lib/store/sessionStore';

const FORMAT_VERSION = 1;

/** Serializes the account, the profile and every record of `partition`, synced or not. */
export function createExport(
  partition: Partition,
  { account, profile }: Pick<Session, 'account' | 'profile'>,
  exportedAt: number
): { fileName: string; json: string } {
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, partition.listRecords(name)])
  );
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    account,
    profile,
    records,
  };
  return {
    fileName: `riseform-${format(exportedAt, 'yyyy-MM-dd')}.json`,
    json: JSON.stringify(content, null, 2),
  };
}
