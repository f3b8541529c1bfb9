import { buildFeedbackRequest, findAnswerHighlights } from '@/domain/interview/answerFeedback';
import { EMPTY_ANSWER } from '@/domain/interview/sessionChanges';
import { splitIntoSpans } from '@/domain/textSpans';
import { buildAnswerFeedback, buildMetrics } from '@test/support/interview/reportFactories';
import { buildSession, buildTurn } from '@test/support/interview/sessionFactories';

const ANSWER_TEXT = 'I led, um, the team';

function listHighlights(answer, feedback?) {
  return splitIntoSpans(ANSWER_TEXT, findAnswerHighlights(answer, feedback)).map(
    ({ text, range }) => [text, range?.kind],
  );
}

describe('findAnswerHighlights', () => {
  it('shows a filler inside quoted evidence', () => {
    const quote = { text: ANSWER_TEXT, startIndex: 0, endIndex: 19 };
    const feedback = buildAnswerFeedback({
      expectedPoints: [{ label: 'Action', isCovered: true, quote }],
    });

    const highlights = listHighlights(
      { answerText: ANSWER_TEXT, metrics: buildMetrics() },
      feedback,
    );

    expect(highlights).toEqual([
      ['I led, ', 'evidence'],
      ['um', 'filler'],
      [', the team', 'evidence'],
    ]);
  });

  it('marks no fillers in a typed answer', () => {
    expect(findAnswerHighlights({ ...EMPTY_ANSWER, answerText: ANSWER_TEXT })).toEqual([]);
  });
});

describe('buildFeedbackRequest', () => {
  it('sends the main answer with a follow-up', () => {
    const turn = buildTurn(1, { isFollowUp: true });
    const session = buildSession({ turns: [buildTurn(0), turn] });

    expect(buildFeedbackRequest({ session, turn }).mainTurn.answerText).toBe('Answer text 1.');
  });

  it("drops the first try's measurements from a typed retry", () => {
    const turn = buildTurn(0, { metrics: buildMetrics() });
    const retry = { ...EMPTY_ANSWER, answerText: 'Typed.' };

    const request = buildFeedbackRequest({ session: buildSession({ turns: [turn] }), turn }, retry);

    expect(request.turn).toMatchObject({ answerText: 'Typed.', delivery: undefined });
  });
});
