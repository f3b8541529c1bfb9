import express, { type Express, type Request, type Response } from 'express';

import { applyFault, type ProviderFault, takeFault } from './faults.js';
import { DEFAULT_REPLY_BUILDERS } from './replies/index.js';
import type { ReplyBuilders } from './replies/replyBuilder.js';

export type RecordedModelCall = {
  promptName: string;
  instructions: string;
  input: unknown;
  wavBase64?: string;
};

const MAX_RECORDED_CALL_COUNT = 200;

/** A deterministic OpenAI-compatible server. */
export class FakeProvider {
  readonly app: Express = express();
  faults: ProviderFault[] = [];
  /** Replace the default builders of the same prompt name. */
  replyBuilders: ReplyBuilders = {};
  modelCalls: RecordedModelCall[] = [];

  constructor() {
    this.app.post('/chat/completions', express.json({ limit: '10mb' }), (request, response) =>
      this.completeChat(request, response),
    );
  }

  reset(): void {
    this.faults = [];
    this.replyBuilders = {};
    this.modelCalls = [];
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
    this.modelCalls = [...this.modelCalls, call].slice(-MAX_RECORDED_CALL_COUNT);

    const fault = takeFault(this.faults, promptName, inputText);
    if (fault && (await applyFault(fault, response))) return;

    const buildReply = this.replyBuilders[promptName] ?? DEFAULT_REPLY_BUILDERS[promptName];
    if (!buildReply) throw new Error(`No reply builder for prompt ${promptName}`);
    const reply = JSON.stringify(buildReply(call.input as never));
    response.json({ choices: [{ finish_reason: 'stop', message: { content: reply } }] });
  }
}
