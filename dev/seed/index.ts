import { findUserByEmail } from '../../server/src/auth/service';
import type { Dependencies } from '../../server/src/dependencies';
import { TEST_LOGINS } from '../test-logins';
import { seedUser } from './accounts';

/** Creates the test logins and their data, unless the database has been seeded before. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  if (await findUserByEmail(dependencies.db, TEST_LOGINS.empty.email)) {
    return;
  }
  await seedUser(dependencies, TEST_LOGINS.empty);
  await seedUser(dependencies, TEST_LOGINS.alex, { friendId: 'K7RM4XQ2' });
}
