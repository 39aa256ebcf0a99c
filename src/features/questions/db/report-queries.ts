import { randomUUID } from 'expo-crypto';

import type { QuestionReport } from '@/api/types';
import type { Database } from '@/db/connection';
import { saveRecord } from '@/db/synced-records';

export function saveReport(
  tx: Database,
  report: Omit<QuestionReport, 'id' | 'createdAt'>,
): Promise<void> {
  return saveRecord(tx, 'questionReports', {
    ...report,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  });
}
