import { signInRequestSchema } from '@niblick/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { createPool, getDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import { userRole, users } from './db/schema';
import { createLogger } from './logger';
import { exitWithError } from './process';
import { ConfigurationError, readSettings } from './settings';

const argumentsSchema = z.tuple([signInRequestSchema.shape.email, z.enum(userRole.enumValues)]);

/** The command that grants and revokes the moderator role. */
async function setRole(commandArguments: string[]): Promise<void> {
  const result = argumentsSchema.safeParse(commandArguments);
  if (!result.success) {
    throw new ConfigurationError(`Usage: set-role EMAIL ${userRole.enumValues.join('|')}`);
  }
  const [email, role] = result.data;
  const settings = readSettings(process.env);
  const pool = createPool(settings, createLogger(settings.logLevel));
  await migrateDatabase(pool);

  const { rowCount } = await getDatabase(pool)
    .update(users)
    .set({ role })
    .where(eq(users.email, email));
  await pool.end();
  if (rowCount === 0) {
    throw new ConfigurationError(`No account has the email ${email}. Sign up in the app first.`);
  }
  console.log(`${email} now has the role ${role}.`);
}

await setRole(process.argv.slice(2)).catch(exitWithError);
