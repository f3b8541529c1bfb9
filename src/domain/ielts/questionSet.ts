export type ChoiceOption = { key: string; text: string };

/** What the review shows for a question. */
export type QuestionExplanation = {
  explanation: string;
  /** Verbatim text from one paragraph or script line. For Not Given, the closest related text. */
  evidenceQuote: string;
};

/** A question with one correct option. */
export type SingleChoiceQuestion = QuestionExplanation & {
  format: 'single_choice';
  type:
    | 'multiple_choice'
    | 'true_false_not_given'
    | 'yes_no_not_given'
    | 'matching_headings'
    | 'matching_features';
  prompt: string;
  options: ChoiceOption[];
  answerKey: string;
};

/** A "choose two" question. It takes two question numbers and gives one mark per option. */
export type DoubleChoiceQuestion = {
  format: 'double_choice';
  type: 'multiple_choice';
  prompt: string;
  options: ChoiceOption[];
  answerKey: [string, string];
  explanations: [QuestionExplanation, QuestionExplanation];
};

export type WordLimit = {
  maxWordCount: 1 | 2 | 3;
  /** True for "and/or a number": one number is then allowed besides the words. */
  allowsNumber: boolean;
};

/** A question with a typed answer. A completion prompt marks its gap with `____`. */
export type TextQuestion = QuestionExplanation & {
  format: 'text';
  type:
    | 'sentence_completion'
    | 'summary_completion'
    | 'form_completion'
    | 'note_completion'
    | 'short_answer';
  prompt: string;
  wordLimit: WordLimit;
  /** Accepted answers. Words in round brackets are optional, as in `(a) reception (room)`. */
  answerKey: string[];
};

export type Question = SingleChoiceQuestion | DoubleChoiceQuestion | TextQuestion;

export type QuestionType = Question['type'];

export type ReadingSet = {
  id: string;
  track: 'academic' | 'general';
  title: string;
  topic: string;
  /** Labelled A, B, C… by index. */
  paragraphs: { heading?: string; text: string }[];
  /** Worth ten marks in total. */
  questions: Question[];
};

type ListeningSpeaker = {
  name: string;
  voice: 'female_1' | 'female_2' | 'male_1' | 'male_2';
};

export type ListeningSet = {
  id: string;
  part: 1 | 2 | 3 | 4;
  title: string;
  /** The situation, shown before playback. */
  introduction: string;
  speakers: ListeningSpeaker[];
  /** Each line is synthesised and replayed separately. */
  script: { speakerName: string; text: string }[];
  /** Worth ten marks in total, in the order of their evidence. */
  questions: Question[];
};
