import type { ReplyBuilders } from './replyBuilder.js';

export const CV_ANALYSIS_REPLY_BUILDERS: ReplyBuilders = {};
