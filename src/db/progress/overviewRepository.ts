import type { Activity, PracticeCounts } from '@/domain/progress/activity';
import type { PracticeRecords } from '@/domain/progress/recommendation';

import type { Database } from '../database';
import {
  countScoredPractice,
  findResumableInterview,
  listActivities,
  type ResumableInterview,
} from './activityRepository';
import { readPracticeRecords } from './practiceRecordRepository';

const RECENT_ACTIVITY_COUNT = 3;

export type PracticeOverview = {
  recentActivities: Activity[];
  resumableInterview: ResumableInterview | null;
  counts: PracticeCounts;
  records: PracticeRecords;
};

/** What Home and Progress show besides the charts. */
export async function readPracticeOverview(database: Database): Promise<PracticeOverview> {
  return {
    recentActivities: await listActivities(database, { limit: RECENT_ACTIVITY_COUNT, offset: 0 }),
    resumableInterview: await findResumableInterview(database),
    counts: await countScoredPractice(database),
    records: await readPracticeRecords(database),
  };
}
