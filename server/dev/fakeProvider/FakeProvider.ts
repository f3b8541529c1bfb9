import express, { type Express, type Request, type Response } from 'express';

import { applyFault, type ProviderFault, takeFault } from './faults.js';
import { estimateTokenCount, type ProviderLatency, simulateLatency } from './latency.js';
import { DEFAULT_REPLY_BUILDERS } from './replies/index.js';
import type { ReplyBuilders } from './replies/replyBuilder.js';
import { FIXED_SPEECH_ENGINE, type SpeechEngine } from './speechEngines.js';
import { parseWav } from '../../src/domain/media/wav.js';

type RecordedModelCall = {
  promptName: string;
  instructions: string;
  input: unknown;
  wavBase64?: string;
};

type RecordedTranscriptionCall = { fileName: string; prompt: string; durationSec: number };

type RecordedSpeechCall = { text: string; voiceName: string };

const MAX_RECORDED_CALL_COUNT = 200;
const MAX_BODY_SIZE = '20mb';

function appendCall<Call>(calls: Call[], call: Call): Call[] {
  return [...calls, call].slice(-MAX_RECORDED_CALL_COUNT);
}

function parseFormData(request: Request): Promise<FormData> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  return new globalThis.Response(request.body, { headers }).formData();
}

/** A deterministic OpenAI-compatible server. */
export class FakeProvider {
  readonly app: Express = express();
  faults: ProviderFault[] = [];
  /** Replace the default builders of the same prompt name. */
  replyBuilders: ReplyBuilders = {};
  /** Replaces the speech engine's transcript. */
  transcript: string | null = null;
  latency: ProviderLatency | null = null;
  modelCalls: RecordedModelCall[] = [];
  transcriptionCalls: RecordedTranscriptionCall[] = [];
  speechCalls: RecordedSpeechCall[] = [];
  /** Counted when a request arrives, so calls that are later aborted are included. */
  modelUsage = { callCount: 0, inputTokenCount: 0 };

  constructor(private readonly speechEngine: SpeechEngine = FIXED_SPEECH_ENGINE) {
    this.app.use(
      express.json({ limit: MAX_BODY_SIZE }),
      express.raw({ type: 'multipart/form-data', limit: MAX_BODY_SIZE }),
    );
    this.app.post('/chat/completions', this.completeChat.bind(this));
    this.app.post('/audio/transcriptions', this.transcribeAudio.bind(this));
    this.app.post('/audio/speech', this.synthesizeSpeech.bind(this));
  }

  reset(): void {
    this.faults = [];
    this.replyBuilders = {};
    this.transcript = null;
    this.latency = null;
    this.modelCalls = [];
    this.transcriptionCalls = [];
    this.speechCalls = [];
    this.modelUsage = { callCount: 0, inputTokenCount: 0 };
  }

  /** Returns whether a fault has taken over the response. */
  private async injectFault(
    operation: string,
    inputText: string,
    response: Response,
  ): Promise<boolean> {
    const fault = takeFault(this.faults, operation, inputText);
    return fault !== undefined && applyFault(fault, response);
  }

  private async completeChat(request: Request, response: Response): Promise<void> {
    const promptName: string = request.body.response_format.json_schema.name;
    const [systemMessage, { content }] = request.body.messages;
    const inputText: string = typeof content === 'string' ? content : content[0].text;
    const call: RecordedModelCall = {
      promptName,
      instructions: systemMessage.content,
      input: JSON.parse(inputText),
      wavBase64: content[1]?.input_audio?.data,
    };
    this.modelCalls = appendCall(this.modelCalls, call);
    this.modelUsage.callCount += 1;
    this.modelUsage.inputTokenCount += estimateTokenCount(call.instructions + inputText);
    if (await this.injectFault(promptName, inputText, response)) return;

    const buildReply = this.replyBuilders[promptName] ?? DEFAULT_REPLY_BUILDERS[promptName];
    if (!buildReply) throw new Error(`No reply builder for prompt ${promptName}`);
    const reply = JSON.stringify(await buildReply(call.input as never));
    await simulateLatency(this.latency, 'model', estimateTokenCount(reply));
    response.json({ choices: [{ finish_reason: 'stop', message: { content: reply } }] });
  }

  private async transcribeAudio(request: Request, response: Response): Promise<void> {
    const form = await parseFormData(request);
    const file = form.get('file') as File;
    const wav = Buffer.from(await file.arrayBuffer());
    const { durationSec } = parseWav(wav);
    const call = { fileName: file.name, prompt: String(form.get('prompt')), durationSec };
    this.transcriptionCalls = appendCall(this.transcriptionCalls, call);
    if (await this.injectFault('transcription', '', response)) return;

    await simulateLatency(this.latency, 'transcription', durationSec);
    response.json({ text: this.transcript ?? (await this.speechEngine.transcribeWav(wav)) });
  }

  private async synthesizeSpeech(request: Request, response: Response): Promise<void> {
    const call: RecordedSpeechCall = { text: request.body.input, voiceName: request.body.voice };
    this.speechCalls = appendCall(this.speechCalls, call);
    if (await this.injectFault('speech', call.text, response)) return;

    await simulateLatency(this.latency, 'speech', call.text.length);
    response.type('wav').send(await this.speechEngine.synthesizeWav(call.text));
  }
}
