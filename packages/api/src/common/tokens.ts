// Injection tokens for what has no class of its own. `Clock`, `Mailer` and `PdfPrinter` are theirs.
export const SETTINGS = Symbol('Settings');
export const LANGUAGE_MODEL = Symbol('LanguageModel');
export const SPEECH_MODEL = Symbol('SpeechModel');
