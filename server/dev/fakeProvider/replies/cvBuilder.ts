import type { ReplyBuilders } from './replyBuilder.js';

export const CV_BUILDER_REPLY_BUILDERS: ReplyBuilders = {};
