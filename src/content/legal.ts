export type LegalDocument = {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy',
  introduction:
    'Your practice lives on your phone. This page says what leaves it, when, and what we keep.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        "Your profile, interviews, reports, IELTS work, CVs and recordings are stored on this phone. Your phone's own backup may include the written records. It doesn't include audio.",
        'Reading and listening answers are marked on the phone and are never sent.',
      ],
    },
    {
      heading: 'What is sent for AI feedback',
      paragraphs: [
        'Interviews: your role, level and career stage, the questions, your answers, and any company, advert or CV that you add. Your name is sent so that the interviewer can greet you aloud.',
        'Speaking: your audio is sent to be turned into text. For IELTS, up to a minute of it is sent again to judge pronunciation.',
        'IELTS writing: the task and your answer.',
        'CV builder: the CV without your contact details, your target role and career stage, any advert, and your replies to its questions.',
        'CV check: the whole PDF and its file name go to our server, which reads it. The AI gets your target role, any advert, and each weak statement with the title of its job or project.',
        'All of this is encrypted on its way to our server and on to the AI providers that we use. They handle it under their own terms.',
      ],
    },
    {
      heading: 'What our server keeps',
      paragraphs: [
        'Your email address, your Google or Apple sign-in ID if you use one, your plan, and a count of the practice you have used. Your sign-in code goes through our email provider. To stop abuse, we count recent requests under a scrambled form of your email and internet addresses.',
        'After a CV check, it keeps the keywords that the AI listed for that role and advert, so that the same CV gets the same score. The list holds nothing from your CV. It is deleted 30 days after its last use, or with your account.',
        "The interviewer's and examiner's speech, which can include your name or refer to your answers, is kept for about an hour so that your phone can play it. We keep none of your recordings, transcripts, essays or CVs.",
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        "If the app fails, it may send Bugsnag the type of error, where in the code it happened, and your phone's model and system version with a random ID. Bugsnag also sees your internet address. Nothing that you said or wrote is included.",
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        "Settings → Delete account removes your account from our server and everything of yours in the app on this phone. It can't reach another phone, a backup or a PDF that you have shared. Signing out keeps your work here for when you return.",
      ],
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms',
  introduction: 'By using Aplomb, you agree to these terms.',
  sections: [
    {
      heading: 'Practice, not a promise',
      paragraphs: [
        "Interviewers, examiners and feedback are AI, and can be wrong. Scores are estimates to guide your practice. They don't predict a job offer or an exam result.",
        'Aplomb is not affiliated with or endorsed by IELTS or its owners. Applicant tracking systems differ, so an employer may read your CV differently.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you say and write stays yours. You let us and our AI providers process it to give you the feedback that you ask for. Check every suggestion before you use it: you are responsible for what your CV says.',
        "Your work is stored on your phone, so we can't recover it if the phone is lost or the app is removed.",
      ],
    },
    {
      heading: 'Free plan and Premium',
      paragraphs: [
        'The free plan includes a set number of interviews, IELTS evaluations and CV checks each calendar month. One is used only when you get a result.',
        'Premium removes those limits. A subscription bought in an app store renews until you cancel it there. Deleting your account does not cancel it.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        "Use Aplomb for your own preparation. Don't upload other people's details without their permission, automate requests or disrupt the service. Hourly and daily limits, set well above a full day of practice, apply to every plan.",
      ],
    },
  ],
};
