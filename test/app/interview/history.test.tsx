import { screen } from '@testing-library/react-native';

import { interviewReports } from '@/db/interview/reportSchema';
import {
  createCompletedSession,
  createEndedSession,
} from '@test/support/interview/reportFactories';
import { EARLIER_SESSION, SESSION_ID } from '@test/support/interview/sessionFactories';
import { createTestApp, pressButton } from '@test/support/testApp';

describe('the interview history', () => {
  it('explains itself when empty', async () => {
    const app = await createTestApp();

    await app.launch('/interview/history');

    expect(await screen.findByText('No interviews yet')).toBeOnTheScreen();
  });

  it('lists the newest interview first, with its score or status', async () => {
    const app = await createTestApp();
    await createEndedSession(app.database, { ...EARLIER_SESSION, status: 'abandoned' });
    await createCompletedSession(app.database);

    await app.launch('/interview/history');

    const rows = await screen.findAllByRole('button', { name: /^Behavioural, / });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/76$/);
    expect(rows[1]).toHaveTextContent(/Ended early/);
  });

  it('deletes an interview with its report and recordings', async () => {
    const app = await createTestApp();
    await createCompletedSession(app.database);
    await app.fileStore.appendBytes(`recordings/${SESSION_ID}/0.pcm`, new Uint8Array(2));
    await app.launch('/interview/history');

    await pressButton(/^Delete .*Product Manager/);
    await pressButton('Delete interview');

    expect(await screen.findByText('No interviews yet')).toBeOnTheScreen();
    expect(await app.database.select().from(interviewReports)).toEqual([]);
    expect(app.fileStore.files.size).toBe(0);
  });
});
