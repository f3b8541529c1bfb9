import type { ExperienceLevel } from '../../schemas/common.js';

export const LEVEL_EXPECTATIONS: Record<ExperienceLevel, string> = {
  entry:
    'Scope: their own tasks, with guidance. Depth: sound fundamentals, clear reasoning and knowing when to ask for help. Examples from study, volunteering or part-time work count in full; do not assume a previous job.',
  mid: 'Scope: whole pieces of work, delivered without supervision. Depth: practical experience of common problems, reasons for choosing one approach over another, and results they can show.',
  senior:
    'Scope: complex or ambiguous work that affects a whole team. Depth: explicit trade-offs, anticipating risk and failure, measurable impact, and raising the standard of colleagues.',
  lead: 'Scope: direction and results across teams, over a year or more. Depth: strategy, allocating people and budget, influencing senior stakeholders, developing other leaders, and accountability for outcomes delivered through others.',
};
