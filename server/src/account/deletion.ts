import type { AccountKey } from '@niblick/domain';
import { eq } from 'drizzle-orm';

import { computeSha256 } from '../auth/hashing';
import { runTransaction, type Database } from '../db/client';
import { deletedAccounts, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { publishAccountRemoval } from '../social/account-removal';

function hashAccountKey({ id, email }: AccountKey): string {
  return computeSha256(`${id} ${email}`);
}

/** Foreign keys cascade the deletion to all of the user's data. */
export async function deleteAccount(
  { pool, realtime }: Dependencies,
  account: AccountKey,
): Promise<void> {
  await realtime.emitContactEnded(account.id, null);
  await runTransaction(pool, async (tx) => {
    await publishAccountRemoval(tx, account.id);
    await tx.delete(users).where(eq(users.id, account.id));
    await tx
      .insert(deletedAccounts)
      .values({ keyHash: hashAccountKey(account) })
      .onConflictDoNothing();
  });
}

/** False for an account that this database never had, as after a restore from an older backup. */
export async function isAccountDeleted(db: Database, account: AccountKey): Promise<boolean> {
  const isSameAccount = eq(deletedAccounts.keyHash, hashAccountKey(account));
  return (await db.$count(deletedAccounts, isSameAccount)) > 0;
}
