import { findUserByEmail } from '../../server/src/auth/service';
import type { Dependencies } from '../../server/src/dependencies';
import { TEST_LOGINS } from '../test-logins';
import { seedRecords, seedUser } from './accounts';
import { buildSeasonChanges } from './season';
import { seedSocialData } from './social';

/** Creates the test logins and their data, unless the database has been seeded before. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  if (await findUserByEmail(dependencies.db, TEST_LOGINS.empty.email)) {
    return;
  }
  await seedUser(dependencies, TEST_LOGINS.empty);
  const alex = await seedUser(dependencies, TEST_LOGINS.alex, { friendId: 'K7RM4XQ2' });
  await seedRecords(dependencies, alex.id, buildSeasonChanges());
  await seedSocialData(dependencies, alex.id);
}
