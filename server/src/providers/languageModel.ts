import type { ChatCompletionUserMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { callProvider, createProviderClient, type ProviderSettings } from './providerClient.js';
import { ApiError } from '../domain/ApiError.js';
import { type Prompt, UNTRUSTED_INPUT_NOTICE } from '../prompts/prompt.js';

type ModelRequest<Reply> = {
  prompt: Prompt<Reply>;
  /** Sent as one JSON message. User text never enters the system prompt. */
  input: object;
  /** For an audio-capable model only. */
  wavBase64?: string;
  signal: AbortSignal;
};

export type LanguageModel = {
  generateReply<Reply>(request: ModelRequest<Reply>): Promise<Reply>;
};

/** Providers count a reasoning model's hidden tokens towards `max_completion_tokens`. */
const REASONING_TOKEN_ALLOWANCE = 4000;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

const jsonSchemaByReplySchema = new WeakMap<z.ZodType, Record<string, unknown>>();

function getJsonSchema(replySchema: z.ZodType): Record<string, unknown> {
  const jsonSchema = jsonSchemaByReplySchema.get(replySchema) ?? z.toJSONSchema(replySchema);
  jsonSchemaByReplySchema.set(replySchema, jsonSchema);
  return jsonSchema;
}

function getTokenLimit(prompt: Prompt<unknown>): number {
  return prompt.maxOutputTokens + REASONING_TOKEN_ALLOWANCE;
}

function buildUserMessage(input: object, wavBase64?: string): ChatCompletionUserMessageParam {
  const text = JSON.stringify(input);
  if (!wavBase64) return { role: 'user', content: text };
  return {
    role: 'user',
    content: [
      { type: 'text', text },
      { type: 'input_audio', input_audio: { data: wavBase64, format: 'wav' } },
    ],
  };
}

function parseReply<Reply>(completion: unknown, prompt: Prompt<Reply>): Reply {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw new ApiError('provider_refused', `The model refused prompt ${prompt.name}`);
  }
  if (choice?.finish_reason === 'length') {
    throw new ApiError(
      'provider_invalid_response',
      `The reply to prompt ${prompt.name} was truncated at ${getTokenLimit(prompt)} tokens`,
    );
  }

  try {
    return prompt.replySchema.parse(JSON.parse(choice?.message.content ?? ''));
  } catch {
    throw new ApiError(
      'provider_invalid_response',
      `The reply to prompt ${prompt.name} does not match its schema`,
    );
  }
}

export function createLanguageModel(
  settings: ProviderSettings & { temperature?: number },
): LanguageModel {
  const client = createProviderClient(settings);

  return {
    async generateReply({ prompt, input, wavBase64, signal }) {
      const schema = getJsonSchema(prompt.replySchema);
      const completion = await callProvider(settings.timeoutMs, signal, (requestSignal) =>
        client.chat.completions.create(
          {
            model: settings.modelName,
            messages: [
              { role: 'system', content: `${prompt.instructions}\n\n${UNTRUSTED_INPUT_NOTICE}` },
              buildUserMessage(input, wavBase64),
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: prompt.name, strict: true, schema },
            },
            max_completion_tokens: getTokenLimit(prompt),
            temperature: settings.temperature,
            store: false,
          },
          { signal: requestSignal },
        ),
      );
      return parseReply(completion, prompt);
    },
  };
}
