import type { UserRow } from '../../server/src/db/schema';
import type { Dependencies } from '../../server/src/dependencies';
import { blockProfile } from '../../server/src/social/blocks';
import { followProfile } from '../../server/src/social/follows';
import { createReport } from '../../server/src/social/reports';
import { TEST_LOGINS } from '../test-logins';
import { seedUser } from './accounts';
import { seedSharedRecords } from './shared-records';
import { seedThreads } from './threads';

export type SeedUserName =
  | 'alex'
  | 'robin'
  | 'sam'
  | 'jo'
  | 'kit'
  | 'dana'
  | 'priya'
  | 'tom'
  | 'spammer'
  | 'blocked'
  | 'moderator';
export type SeedUserIds = Record<SeedUserName, string>;

const MUTUAL_FOLLOWER_NAMES = ['robin', 'sam', 'jo', 'kit', 'dana'] as const;

async function seedUsers(dependencies: Dependencies, alexId: string): Promise<SeedUserIds> {
  async function seedProfile(
    email: string,
    displayName: string,
    overrides: Partial<UserRow>,
  ): Promise<string> {
    const user = await seedUser(dependencies, { email, displayName }, overrides);
    return user.id;
  }

  const { robin, moderator } = TEST_LOGINS;
  return {
    alex: alexId,
    robin: await seedProfile(robin.email, robin.displayName, { friendId: 'R8BN3HLE' }),
    sam: await seedProfile('sam@niblick.test', 'Sam Okafor', { friendId: 'SAM7KF4R' }),
    jo: await seedProfile('jo@niblick.test', 'Jo Lindqvist', { friendId: 'J5LQ9VST' }),
    kit: await seedProfile('kit@niblick.test', 'Kit Tanaka', { friendId: 'KT6NAK2A' }),
    dana: await seedProfile('dana@niblick.test', 'Dana Reyes', { friendId: 'DN4RY8ES' }),
    priya: await seedProfile('priya@niblick.test', 'Priya Nair', { friendId: 'PR3YA9NR' }),
    tom: await seedProfile('tom@niblick.test', 'Tom Whitfield', { friendId: 'TM2WH7FD' }),
    spammer: await seedProfile('deals@niblick.test', 'Cheap Drivers 4U', {}),
    blocked: await seedProfile('max@niblick.test', 'Max Shanks', {}),
    moderator: await seedProfile(moderator.email, moderator.displayName, { role: 'moderator' }),
  };
}

/** Gives Alex every kind of relationship, thread and shared record, and the moderator a queue. */
export async function seedSocialData(dependencies: Dependencies, alexId: string): Promise<void> {
  const userIds = await seedUsers(dependencies, alexId);
  for (const name of MUTUAL_FOLLOWER_NAMES) {
    await followProfile(dependencies, alexId, userIds[name]);
    await followProfile(dependencies, userIds[name], alexId);
  }
  await followProfile(dependencies, alexId, userIds.tom);
  await followProfile(dependencies, userIds.priya, alexId);
  await blockProfile(dependencies, alexId, userIds.blocked);

  await seedThreads(dependencies, userIds);
  await seedSharedRecords(dependencies, userIds);
  await createReport(dependencies.db, userIds.jo, {
    targetType: 'profile',
    targetId: userIds.spammer,
    reason: 'spam',
    note: '',
  });
}
