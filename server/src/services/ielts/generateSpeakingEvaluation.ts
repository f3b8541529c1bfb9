import { ApiError } from '../../domain/ApiError.js';
import { calculateOverallBand } from '../../domain/ielts/calculateOverallBand.js';
import { locateAnnotations } from '../../domain/ielts/locateAnnotations.js';
import { removeUnsupportedClaims } from '../../domain/interview/unsupportedClaims.js';
import { isDigitalSilence, parseWav } from '../../domain/media/wav.js';
import { SPEAKING_PROMPT, type SpeakingInput } from '../../prompts/ielts/speaking.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { Evaluation } from '../../schemas/ielts.js';
import { MAX_SPEAKING_AUDIO_SEC, type SpeakingRequest } from '../../schemas/ieltsSpeaking.js';

const ANSWER_SEPARATOR = '\n\n';
const FALLBACK_FLUENCY_COMMENT = 'Based on your measured pace and pauses.';

function assertUsableAudio(audioWavBase64: string): void {
  const audio = parseWav(Buffer.from(audioWavBase64, 'base64'));
  if (audio.durationSec > MAX_SPEAKING_AUDIO_SEC) {
    throw new ApiError(
      'payload_too_large',
      `audioWavBase64 must last at most ${MAX_SPEAKING_AUDIO_SEC} s, received ${Math.ceil(audio.durationSec)} s`,
    );
  }
  if (isDigitalSilence(audio)) throw new ApiError('invalid_request', 'audioWavBase64 is silent');
}

function buildInput({ answers }: SpeakingRequest): SpeakingInput {
  return {
    answers: answers.map(({ delivery, ...answer }) => ({
      ...answer,
      // A count of 0 may only mean that the transcriber dropped the fillers.
      delivery: delivery && { ...delivery, fillerCount: delivery.fillerCount || undefined },
    })),
  };
}

/** `model` must accept audio: a pronunciation band is never estimated from the transcript. */
export async function generateSpeakingEvaluation(
  model: LanguageModel,
  request: SpeakingRequest,
  signal: AbortSignal,
): Promise<Evaluation> {
  assertUsableAudio(request.audioWavBase64);
  const reply = await model.generateReply({
    prompt: SPEAKING_PROMPT,
    input: buildInput(request),
    wavBase64: request.audioWavBase64,
    signal,
  });
  if (!reply.isAudioAudible) {
    throw new ApiError('provider_invalid_response', 'The audio model reported no audible speech');
  }

  const { fluency, vocabulary, grammar, pronunciation } = reply.criteria;
  const fluencyComment = removeUnsupportedClaims(fluency.comment, true) || FALLBACK_FLUENCY_COMMENT;
  const criteria = [
    { name: 'Fluency and Coherence', band: fluency.band, comment: fluencyComment },
    { name: 'Lexical Resource', ...vocabulary },
    { name: 'Grammatical Range and Accuracy', ...grammar },
    { name: 'Pronunciation', ...pronunciation },
  ];
  const transcript = request.answers.map(({ answerText }) => answerText).join(ANSWER_SEPARATOR);
  const spokenAnnotations = reply.annotations.filter(({ category }) => category !== 'spelling');

  return {
    criteria,
    overallBand: calculateOverallBand(criteria.map(({ band }) => band)),
    annotations: locateAnnotations(transcript, spokenAnnotations).filter(
      ({ originalText }) => !originalText.includes(ANSWER_SEPARATOR),
    ),
    feedback: reply.feedback,
  };
}
