import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  extractJsonMiddleware,
  generateText,
  Output,
  wrapLanguageModel,
  type ModelMessage,
} from 'ai';
import type { LanguageModel, Question } from './language-model.ts';

export interface LanguageServer {
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** "none" keeps a reasoning model from thinking until the time is up. */
  reasoningEffort?: string;
}

/** Thinking and code fences, which some servers leave around the JSON. */
const WRAPPING = /^[^]*<\/think>|```(?:json)?/g;

/** A model behind an OpenAI-compatible chat server. */
export class RemoteLanguageModel implements LanguageModel {
  private readonly model: ReturnType<typeof wrapLanguageModel>;

  constructor(private readonly server: LanguageServer) {
    const provider = createOpenAICompatible({
      name: 'server',
      baseURL: server.baseUrl,
      apiKey: server.apiKey,
      supportsStructuredOutputs: true,
    });
    this.model = wrapLanguageModel({
      model: provider.chatModel(server.model),
      middleware: extractJsonMiddleware({ transform: (text) => text.replace(WRAPPING, '') }),
    });
  }

  async answer<Answer>(question: Question<Answer>, signal: AbortSignal): Promise<Answer> {
    const examples = question.examples.flatMap(({ message, answer }): ModelMessage[] => [
      { role: 'user', content: message },
      { role: 'assistant', content: JSON.stringify(answer) },
    ]);
    const { output } = await generateText({
      model: this.model,
      system: question.instructions,
      messages: [...examples, { role: 'user', content: question.message }],
      output: Output.object({ name: question.name, schema: question.schema }),
      temperature: 0,
      maxOutputTokens: question.maxTokens,
      // The app retries once. Retrying here too would multiply the wait.
      maxRetries: 0,
      abortSignal: signal,
      providerOptions: { server: { reasoningEffort: this.server.reasoningEffort } },
    });
    return output;
  }
}
