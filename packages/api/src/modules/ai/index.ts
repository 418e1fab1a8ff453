// What the evaluation and the development stand-ins need, without the server around it.
export type { Account, SavedService } from './drafting/account.ts';
export { draftDocument } from './drafting/draft-document.ts';
export type { AnsweredLine, DraftAnswer } from './drafting/draft-question.ts';
export type { LanguageModel, Question } from './models/language-model.ts';
export { RemoteLanguageModel } from './models/remote-language-model.ts';
export { RemoteSpeechModel } from './models/remote-speech-model.ts';
export type { Speech, SpeechModel } from './models/speech-model.ts';
export { reviseDraft } from './revising/revise-draft.ts';
export type { RevisionAnswer } from './revising/edit-schema.ts';
