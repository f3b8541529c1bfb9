import { CV_ANALYSIS_REPLY_BUILDERS } from './cvAnalysis.js';
import { CV_BUILDER_REPLY_BUILDERS } from './cvBuilder.js';
import { IELTS_REPLY_BUILDERS } from './ielts.js';
import { INTERVIEW_REPLY_BUILDERS } from './interview.js';
import type { ReplyBuilders } from './replyBuilder.js';

export const DEFAULT_REPLY_BUILDERS: ReplyBuilders = {
  ...INTERVIEW_REPLY_BUILDERS,
  ...IELTS_REPLY_BUILDERS,
  ...CV_BUILDER_REPLY_BUILDERS,
  ...CV_ANALYSIS_REPLY_BUILDERS,
  provider_check: () => ({ status: 'ok' }),
};
