import type { RecordType } from '@niblick/domain';

import { useSession } from '@/lib/auth/session-context';
import { exportRecords, type RecordExport } from '@/lib/db/export-queries';

export function useExportRecords(): (recordType: RecordType) => Promise<RecordExport> {
  const { records } = useSession();
  return (recordType) => records.read((db) => exportRecords(db, recordType));
}
