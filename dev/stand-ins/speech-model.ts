import type { SpeechModel } from '@saybill/api/drafting';
import type { Language } from '@saybill/shared';

export const SAMPLE_TRANSCRIPTS: Record<Language, string> = {
  en: '(Sample transcript) Paint 2 rooms, 3 days at 250 a day, client Dupont',
  fr: '(Exemple de transcription) Peindre 2 pièces, 3 jours à 250 par jour, client Dupont',
};

/** Hears nothing, and says so: every recording gives the same sample. */
export const standInSpeechModel: SpeechModel = {
  transcribe: async ({ language }) => SAMPLE_TRANSCRIPTS[language],
};
