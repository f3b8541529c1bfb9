import { SessionWriter } from '@/services/interview/SessionWriter';
import { buildSession, buildTurn } from '@test/support/interview/sessionFactories';

describe('SessionWriter', () => {
  it('stores every turn that changed during a write in one further write', async () => {
    const saveSession = jest.fn(async (_session, _changedTurns) => undefined);
    const writer = new SessionWriter({ saveSession, onSaveError: jest.fn() }, []);
    const sentTurn = buildTurn(0, { answerText: 'No' });

    writer.writeSession(buildSession({ turns: [buildTurn(0, { answerText: 'N' })] }));
    writer.writeSession(buildSession({ turns: [sentTurn] }));
    writer.writeSession(buildSession({ turns: [sentTurn, buildTurn(1, { answerText: 'Y' })] }));
    await writer.waitForWrites();

    expect(saveSession.mock.calls.map(([, changedTurns]) => changedTurns)).toMatchObject([
      [{ answerText: 'N' }],
      [{ answerText: 'No' }, { answerText: 'Y' }],
    ]);
  });
});
