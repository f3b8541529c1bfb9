import { buildWritingReply } from './ieltsWriting.js';
import type { ReplyBuilders } from './replyBuilder.js';

export const IELTS_REPLY_BUILDERS: ReplyBuilders = { ielts_writing: buildWritingReply };
