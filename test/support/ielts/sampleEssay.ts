/** 180 words, with several of the faults that the fake provider corrects. */
export const SHORT_ESSAY = `Over the last decade, offices have changed far more than anyone expected. Many people is now working at their kitchen tables, and in my view this is a very good change for most of them.

The main benefit is time. A worker who does not travel saves a lot of hours every month, which can be spent on sleep, exercise or children. It is also more easier to concentrate at home, because nobody interrupts with small questions. My sister, for example, finishes her reports in half the time that she needed before.

Admittedly, new staff can feel isolated. They cannot watch experienced colleagues, so they learn slowly and make few friends. And also some homes are too small or noisy for serious work. However, companies can solve these problems with regular training days, and the goverment could open shared offices in small towns.

In conclusion, although distance creates real difficulties for younger workers, I believe that the gains in time and concentration are greater, provided that employers continue to bring their teams together whenever it truly matters to their work.`;
