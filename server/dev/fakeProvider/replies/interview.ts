import type { ReplyBuilders } from './replyBuilder.js';

export const INTERVIEW_REPLY_BUILDERS: ReplyBuilders = {};
