import type { ListeningSet } from '@/domain/ielts/questionSet';

export const MUSEUM_PLACEMENT_REVIEW: ListeningSet = {
  id: 'listening-museum-placement-review',
  part: 3,
  title: 'Reviewing a work placement',
  introduction: 'A student, Marcus, talks to his tutor about his work placement at a museum.',
  speakers: [
    { name: 'Tutor', voice: 'female_2' },
    { name: 'Marcus', voice: 'male_2' },
  ],
  script: [
    {
      speakerName: 'Tutor',
      text: "Come in, Marcus. So, you've finished your six weeks at the Stanbridge Transport Museum. Remind me why you chose it. It's a long way from home, isn't it?",
    },
    {
      speakerName: 'Marcus',
      text: "An hour each way. And I've never been especially interested in trains. But it's a tiny place, so I thought I'd get to try a bit of everything, whereas in a national museum I'd have been stuck in one department.",
    },
    { speakerName: 'Tutor', text: "That's sensible. And how was your first week?" },
    {
      speakerName: 'Marcus',
      text: "Everyone was friendly, and they'd prepared a proper timetable for me. But I hadn't realised how much of the collection is never seen. Nine tenths of it is in a warehouse. I was amazed.",
    },
    {
      speakerName: 'Tutor',
      text: "That's quite common. Now, your diary lists four main tasks. Tell me about the cataloguing first. Students often find that dull.",
    },
    {
      speakerName: 'Marcus',
      text: "I expected to, but every object had a story, and I got quite absorbed. The trouble was the computer. It kept crashing, and twice I lost a whole morning's work.",
    },
    { speakerName: 'Tutor', text: 'How frustrating. And then you led some school tours.' },
    {
      speakerName: 'Marcus',
      text: "Yes. I hardly slept the night before the first one. But by the third or fourth I'd stopped looking at my notes, and now I feel I could stand up and speak in front of anybody.",
    },
    {
      speakerName: 'Tutor',
      text: "That'll be useful in job interviews. What about writing the labels for the new display?",
    },
    {
      speakerName: 'Marcus',
      text: "They're only fifty words each, so I thought I'd finish them in an afternoon. It took me most of a week. It's so hard to decide what to leave out.",
    },
    {
      speakerName: 'Tutor',
      text: "It's a real skill. And the last task was interviewing retired railway workers.",
    },
    {
      speakerName: 'Marcus',
      text: "That's right. The recordings were only meant for the archive. But the director liked them so much that she's going to build next summer's exhibition around them.",
    },
    {
      speakerName: 'Tutor',
      text: "You should be proud of that. I've had her report, by the way, and it's very positive. She says you were always on time, which she expects of everyone. What she singles out is the way you came up with solutions on your own, without waiting to be told.",
    },
    { speakerName: 'Marcus', text: "That's good to hear. Did she have any criticisms?" },
    {
      speakerName: 'Tutor',
      text: 'Only that you tend to say yes to everything, and end up with too much to do. Now, for your written assignment, you have to analyse one challenge facing the museum. Have you chosen?',
    },
    {
      speakerName: 'Marcus',
      text: "I thought of funding, but everybody does that. And the building's in fairly good condition. So I'd like to look at why teenagers hardly ever visit. They get small children and pensioners, and almost nobody in between.",
    },
    {
      speakerName: 'Tutor',
      text: 'Good. What evidence will you use? Are you planning a questionnaire?',
    },
    {
      speakerName: 'Marcus',
      text: "I was, but there isn't time to get it approved. The museum's given me its ticket records for the past five years, though, so I'll analyse those.",
    },
    { speakerName: 'Tutor', text: "That's a solid start. You could also interview the staff." },
    {
      speakerName: 'Marcus',
      text: "They're so busy that I don't like to ask. But I've been reading what people say about the place on travel websites, and some of those reviews are very revealing. I'm going to use them too.",
    },
    {
      speakerName: 'Tutor',
      text: "Fine, as long as you remember that they may not be typical. I wouldn't try comparing it with other museums, as you only have three thousand words.",
    },
    {
      speakerName: 'Marcus',
      text: "No, I'd already decided against that. I'll send you an outline by Friday.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why did Marcus choose this museum?',
      options: [
        { key: 'A', text: 'It offered varied work.' },
        { key: 'B', text: 'It was near his home.' },
        { key: 'C', text: 'Its subject interested him.' },
      ],
      answerKey: 'A',
      explanation:
        '"A bit of everything" means variety. It was far from home, and trains do not especially interest him.',
      evidenceQuote: "I thought I'd get to try a bit of everything",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What surprised Marcus in his first week?',
      options: [
        { key: 'A', text: 'How friendly the staff were' },
        { key: 'B', text: 'How much was kept in storage' },
        { key: 'C', text: 'How full his timetable was' },
      ],
      answerKey: 'B',
      explanation:
        'He mentions the staff and the timetable, but only the stored collection amazed him.',
      evidenceQuote: 'Nine tenths of it is in a warehouse. I was amazed',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does Marcus say about cataloguing?',
      options: [
        { key: 'A', text: 'It was boring.' },
        { key: 'B', text: 'It took longer than expected.' },
        { key: 'C', text: 'It led to a future project.' },
        { key: 'D', text: 'It increased his confidence.' },
        { key: 'E', text: 'It was affected by technical faults.' },
        { key: 'F', text: 'It involved a lot of travel.' },
      ],
      answerKey: 'E',
      explanation: 'The computer failed repeatedly. He expected to be bored, but was not.',
      evidenceQuote: 'It kept crashing',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does Marcus say about leading school tours?',
      options: [
        { key: 'A', text: 'It was boring.' },
        { key: 'B', text: 'It took longer than expected.' },
        { key: 'C', text: 'It led to a future project.' },
        { key: 'D', text: 'It increased his confidence.' },
        { key: 'E', text: 'It was affected by technical faults.' },
        { key: 'F', text: 'It involved a lot of travel.' },
      ],
      answerKey: 'D',
      explanation: 'He was nervous at first and is now confident.',
      evidenceQuote: 'now I feel I could stand up and speak in front of anybody',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does Marcus say about writing labels?',
      options: [
        { key: 'A', text: 'It was boring.' },
        { key: 'B', text: 'It took longer than expected.' },
        { key: 'C', text: 'It led to a future project.' },
        { key: 'D', text: 'It increased his confidence.' },
        { key: 'E', text: 'It was affected by technical faults.' },
        { key: 'F', text: 'It involved a lot of travel.' },
      ],
      answerKey: 'B',
      explanation: 'He had expected to finish in an afternoon.',
      evidenceQuote: 'It took me most of a week',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does Marcus say about interviewing railway workers?',
      options: [
        { key: 'A', text: 'It was boring.' },
        { key: 'B', text: 'It took longer than expected.' },
        { key: 'C', text: 'It led to a future project.' },
        { key: 'D', text: 'It increased his confidence.' },
        { key: 'E', text: 'It was affected by technical faults.' },
        { key: 'F', text: 'It involved a lot of travel.' },
      ],
      answerKey: 'C',
      explanation: "Next summer's exhibition is the future project.",
      evidenceQuote: "she's going to build next summer's exhibition around them",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What did the director particularly praise?',
      options: [
        { key: 'A', text: 'His punctuality' },
        { key: 'B', text: 'His willingness to accept tasks' },
        { key: 'C', text: 'His initiative' },
      ],
      answerKey: 'C',
      explanation:
        'Acting without being told is initiative. Saying yes to everything was her criticism.',
      evidenceQuote: 'you came up with solutions on your own, without waiting to be told',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What will Marcus's assignment be about?",
      options: [
        { key: 'A', text: 'Raising money' },
        { key: 'B', text: 'Attracting a particular age group' },
        { key: 'C', text: 'Maintaining the building' },
      ],
      answerKey: 'B',
      explanation: 'Teenagers are the age group. He rejects funding because everybody chooses it.',
      evidenceQuote: "I'd like to look at why teenagers hardly ever visit",
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO sources of evidence will Marcus use?',
      options: [
        { key: 'A', text: 'Admissions data' },
        { key: 'B', text: 'A questionnaire' },
        { key: 'C', text: 'Staff interviews' },
        { key: 'D', text: 'Reports from other museums' },
        { key: 'E', text: 'Online comments' },
      ],
      answerKey: ['A', 'E'],
      explanations: [
        {
          explanation: 'Ticket records are admissions data. There is no time for a questionnaire.',
          evidenceQuote: 'its ticket records for the past five years',
        },
        {
          explanation:
            'Reviews on websites are online comments. He does not want to ask the staff for interviews.',
          evidenceQuote: 'what people say about the place on travel websites',
        },
      ],
    },
  ],
};
