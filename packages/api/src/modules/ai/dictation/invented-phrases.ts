import { searchKey } from '@saybill/shared';

/** Whisper learnt from subtitles, and fills silence with their sounds, farewells and credits. */
const SOUNDS = /\[[^\]]*\]|\*[^*\d]*\*|[♪♫]+/g;
const CREDITS =
  /\b(?:amara org|radio canada|st 501|titrage mfp|(?:thanks|thank you) for watching|merci d avoir regarde)\b/;
const OPENS_LIKE_CREDITS = /^(?:sous titr|subtitle|caption|thank|merci|par soustitreur)/;
const PLEASANTRY =
  /^(?:(?:you|thank you(?: very much| so much)?|thanks|bye|goodbye|okay|oh|so|uh|um|hmm|the end|(?:please )?subscribe(?: to my channel)?|merci(?: beaucoup| a tous)?|au revoir|a bientot|abonnez vous|euh)(?: |$))*$/;

function bareWords(text: string): string {
  return searchKey(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function isCredit(sentence: string): boolean {
  const words = bareWords(sentence);
  // A subtitler may well bill Radio-Canada, but would say an amount.
  return (
    OPENS_LIKE_CREDITS.test(words) && CREDITS.test(words) && !/\d/.test(words.replace('st 501', ''))
  );
}

/** A transcript without what the model made up, or '' if that was all of it. */
export function withoutInventions(transcript: string, vocabulary: string): string {
  const text = transcript
    .replace(SOUNDS, ' ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .split(/(?<=[.!?]) /)
    .filter((sentence) => !isCredit(sentence))
    .join(' ');
  const words = bareWords(text.replace(/\([^)]*\)/g, ''));
  // A client and a service may be all that was said. More, in our order, is the prompt coming back.
  const echoesVocabulary = text.split(',').length > 2 && bareWords(vocabulary).includes(words);
  return PLEASANTRY.test(words) || echoesVocabulary ? '' : text;
}
