import { buildChanges, type TestRecords } from '@niblick/domain/test/builders';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore } from '@/lib/db/record-store';

/** Returns a store on real SQL that holds `records`. */
export async function createTestStore(records: TestRecords, files = new FakeDatabaseFiles()) {
  const store = createRecordStore(await openLocalDatabase(await files.open('test.db')));
  await store.applyEdit(async () => buildChanges(records));
  return store;
}
