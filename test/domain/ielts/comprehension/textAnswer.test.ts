import { markAnswers } from '@/domain/ielts/comprehension/marking';
import type { TextQuestion } from '@/domain/ielts/questionSet';
import { buildTextQuestion } from '@test/support/ielts/questionFactories';

function getVerdict(text: string, answerKey: string, overrides: Partial<TextQuestion> = {}) {
  const question = buildTextQuestion({ answerKey: [answerKey], ...overrides });
  return markAnswers([question], { 0: [text] })[0].verdict;
}

describe('case, spaces and punctuation', () => {
  it.each([
    [' Library. ', 'library'],
    ['LIBRARY', 'library'],
    ['library,', 'library'],
    ['library。', 'library'],
    ['“library”.', 'library'],
    ['duty \u00a0manager\n', 'duty manager'],
    ['library\u200b', 'library'],
    ['ｌｉｂｒａｒｙ', 'library'],
    ['driver’s seat', "driver's seat"],
    ["driver's seat", 'driver’s seat'],
    ['cafe', 'café'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it('treats spaces alone as no answer', () => {
    expect(getVerdict('  ', 'library')).toBe('unanswered');
  });
});

describe('spelling', () => {
  it.each([
    ['center', 'centre'],
    ['centre', 'center'],
    ['fertilizers', 'fertilisers'],
    ['gray harbor', 'grey harbour'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it.each([
    ['libary', 'library'],
    ['flor', 'flour'],
    ['fourty', '40'],
    ['chair', 'chairs'],
    ['centers', 'centre'],
    ['constructor', 'library'],
  ])('rejects %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});

describe('numbers', () => {
  it.each([
    ['fifteen', '15'],
    ['15', 'fifteen'],
    ['sixty-five', '65'],
    ['Sixty five', '65'],
    ['a hundred and fifteen', '115'],
    ['one thousand five hundred', '1500'],
    ['fifteen hundred', '1,500'],
    ['1,500', '1500'],
    ['1 500', '1,500'],
    ['two million', '2,000,000'],
    ['twenty-first', '21st'],
    ['55 per cent', '55%'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it.each([
    ['fifty', '15'],
    ['12th', '12'],
    ['1.500', '1500'],
  ])('rejects %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});

describe('dates', () => {
  it.each([
    'Aug 4th',
    'August 4',
    '4th Aug.',
    '04 August',
    '4August',
    'the fourth of August',
    'August the 4th',
    '4/8',
    '04/08',
    '04.08',
    '4.8.',
    '04-08',
  ])('accepts %j for "4 August"', (text) => {
    expect(getVerdict(text, '4 August')).toBe('correct');
  });

  it('reads a numeric date month first when the second figure cannot be a month', () => {
    expect(getVerdict('6/19', '19 June')).toBe('correct');
  });

  it.each(['14 August', '4 April', 'August', '8/4', '08.04', '4.80', '4:08', '4,8', '£4.08'])(
    'rejects %j for "4 August"',
    (text) => {
      expect(getVerdict(text, '4 August')).toBe('incorrect');
    },
  );

  it.each(['19 June', '7.06 pm', '(£)19.06'])(
    'reads "19.06" in the form of the key %j',
    (answerKey) => {
      expect(getVerdict('19.06', answerKey)).toBe('correct');
    },
  );

  it.each([
    ['19 June', '19.06'],
    ['19/06', '19.06'],
    ['4.8', '4.08'],
    ['3.4', '3/4'],
  ])('rejects %j for %j, which names no month', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});

describe('times', () => {
  it.each([
    ['10:45', '10.45'],
    ['ten forty-five', '10.45'],
    ['a quarter to eleven', '10.45'],
    ['ten to eight', '7.50'],
    ['five past nine', '9.05'],
    ['half past eight', '8.30'],
    ['07:50', '7.50'],
    ['seven o’clock', '7.00'],
    ['7:00 P.M.', '7 pm'],
    ['22:45', '10.45 pm'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it.each([
    ['10.45 am', '10.45 pm'],
    ['7.15', '7.50'],
    ['7.5', '7.50'],
  ])('rejects %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});

describe('money', () => {
  it.each([
    ['£ 4.50', '£4.50'],
    ['£4.5', '£4.50'],
    ['£4.50p', '£4.50'],
    ['4.50£', '£4.50'],
    ['4.50 pounds', '£4.50'],
    ['four pounds fifty', '£4.50'],
    ['GBP 4.50', '£4.50'],
    ['75p', '£0.75'],
    ['£1,500.00', '£1500'],
    ['twenty dollars', '$20'],
    ['20 euros', '€20'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it.each(['$4.50', '£45', '£4.15'])('rejects %j for "£4.50"', (text) => {
    expect(getVerdict(text, '£4.50')).toBe('incorrect');
  });
});

describe('a decimal comma', () => {
  it.each([
    ['4,50', '(£)4.50'],
    ['£4,50', '£4.50'],
    ['4,5 pounds', '£4.50'],
    ['4,50€', '€4.50'],
    ['115,00', '115'],
    ['1 500,25', '1,500.25'],
    ['2,5%', '2.5%'],
  ])('accepts %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('correct');
  });

  it.each([
    ['4,05', '(£)4.50'],
    ['4,500', '(£)4.50'],
    ['4, 50', '(£)4.50'],
    ['4,50', '450'],
    ['1,500', '1.500'],
    ['12,16', '12'],
  ])('rejects %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});

describe('a unit repeated from the prompt', () => {
  it.each([
    ['£115', '115', 'Hire charge: £____'],
    ['115 pounds', '115', 'Hire charge: £____'],
    ['10.45pm', '10.45', 'Music ends at ____ pm'],
    ['22:45', '10.45', 'Music ends at ____ pm'],
    ['40 minutes', 'forty', 'Check in ____ minutes early'],
    ['20%', '20', 'Discount: ____%'],
  ])('accepts %j for %j in %j', (text, answerKey, prompt) => {
    expect(getVerdict(text, answerKey, { prompt })).toBe('correct');
  });

  it.each([
    ['$115', '115', 'Hire charge: £____'],
    ['10.45 am', '10.45', 'Music ends at ____ pm'],
    ['40 hours', 'forty', 'Check in ____ minutes early'],
    ['Orchard Room', 'Orchard', 'The ____ Room'],
  ])('rejects %j for %j in %j', (text, answerKey, prompt) => {
    expect(getVerdict(text, answerKey, { prompt })).toBe('incorrect');
  });
});

describe('optional words', () => {
  it.each(['reception', 'a reception', 'reception room', 'a reception room'])(
    'accepts %j for "(a) reception (room)"',
    (text) => {
      expect(getVerdict(text, '(a) reception (room)')).toBe('correct');
    },
  );

  it('rejects the optional words alone', () => {
    expect(getVerdict('a room', '(a) reception (room)')).toBe('incorrect');
  });
});

describe('word limit', () => {
  it.each([
    ['jacket of brown leather', '(brown) leather jacket', 3, false, 'over_word_limit'],
    ['a reception room', '(a) reception (room)', 2, false, 'over_word_limit'],
    ['the 19th of June', '19 June', 1, true, 'over_word_limit'],
    ['19 June', '19 June', 1, false, 'over_word_limit'],
    ['19 June', '19 June', 1, true, 'correct'],
    ['non-slip shoes', 'non-slip shoes', 2, false, 'correct'],
    ['one hundred and ninety', '190', 1, true, 'correct'],
  ] as const)(
    'marks %j for %j with maxWordCount %d and allowsNumber %s as %s',
    (text, answerKey, maxWordCount, allowsNumber, expectedVerdict) => {
      const wordLimit = { maxWordCount, allowsNumber };

      expect(getVerdict(text, answerKey, { wordLimit })).toBe(expectedVerdict);
    },
  );
});

describe('two answers in one gap', () => {
  it.each([
    ['Tuesday/Thursday', 'Thursday'],
    ['Tuesday or Thursday', 'Thursday'],
    ['12/16', '12'],
    ['12, 16', '12'],
  ])('rejects %j for %j', (text, answerKey) => {
    expect(getVerdict(text, answerKey)).toBe('incorrect');
  });
});
