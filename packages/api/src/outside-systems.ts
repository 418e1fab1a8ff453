import { systemClock, type Clock } from './common/index.ts';
import type { Settings } from './config/settings.ts';
import type { LanguageModel } from './modules/ai/models/language-model.ts';
import { RemoteLanguageModel } from './modules/ai/models/remote-language-model.ts';
import { RemoteSpeechModel } from './modules/ai/models/remote-speech-model.ts';
import type { SpeechModel } from './modules/ai/models/speech-model.ts';
import type { Mailer } from './modules/mail/mailer.ts';
import { SmtpMailer } from './modules/mail/smtp-mailer.ts';
import { ChromiumPrinter } from './modules/printing/chromium-printer.ts';
import type { PdfPrinter } from './modules/printing/pdf-printer.ts';

/** All that the server reaches besides its database. A model that is null is not configured. */
export interface OutsideSystems {
  mailer: Mailer;
  languageModel: LanguageModel | null;
  speechModel: SpeechModel | null;
  pdfPrinter: PdfPrinter;
  clock: Clock;
}

function languageModelOf(settings: Settings): LanguageModel | null {
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model, LLM_API_KEY: apiKey } = settings;
  if (!baseUrl || !model) return null;
  const reasoningEffort = settings.LLM_REASONING_EFFORT;
  return new RemoteLanguageModel({ baseUrl, model, apiKey, reasoningEffort });
}

function speechModelOf(settings: Settings): SpeechModel | null {
  const { SPEECH_URL: url, SPEECH_MODEL: model, SPEECH_API_KEY: apiKey } = settings;
  return url ? new RemoteSpeechModel({ url, model, apiKey }) : null;
}

/** The real systems that the settings name. None is contacted before its first use. */
export function systemsNamedIn(settings: Settings): OutsideSystems {
  return {
    mailer: new SmtpMailer(settings),
    languageModel: languageModelOf(settings),
    speechModel: speechModelOf(settings),
    pdfPrinter: new ChromiumPrinter(settings.CHROMIUM_PATH),
    clock: systemClock,
  };
}
