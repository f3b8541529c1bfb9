import { buildDiscussionQuestionReply, buildSpeakingReply } from './ieltsSpeaking.js';
import { buildWritingReply } from './ieltsWriting.js';
import type { ReplyBuilders } from './replyBuilder.js';

export const IELTS_REPLY_BUILDERS: ReplyBuilders = {
  ielts_writing: buildWritingReply,
  ielts_speaking: buildSpeakingReply,
  ielts_discussion_question: buildDiscussionQuestionReply,
};
