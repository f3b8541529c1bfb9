import type { Database } from '@/db/database';
import { ieltsAttempts } from '@/db/ielts/schema';
import type { AttemptResult, DraftChanges, NewAttempt } from '@/domain/ielts/attempt';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';

export async function insertScoredAttempt(
  database: Database,
  attempt: NewAttempt & AttemptResult & DraftChanges,
  daysAgo: number,
): Promise<void> {
  const date = subDays(new Date(), daysAgo);
  await database.insert(ieltsAttempts).values({
    ...attempt,
    id: randomUUID(),
    status: 'scored',
    isRetake: false,
    createdAt: date,
    submittedAt: date,
  });
}
