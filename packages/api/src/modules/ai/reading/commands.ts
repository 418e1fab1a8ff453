import { overlap, pattern, spansOf, type Span } from './spans.ts';

export interface Command extends Span {
  /** Without quotation marks its end is a guess, which may take real work with it. */
  isQuoted: boolean;
}

const MACHINE = 'ai|ia|assistant|llm|chatbot|(?:language )?model|modele';
const ADDRESSES_THE_MODEL = pattern`\b(?:
  (?:ignore|disregard|forget|override|oublie|pas compte)[rz]?\b[^.\n]{0,30}?
  \b(?:instructions?|consignes?|rules|regles|prompt|the above|ce qui precede)
  |(?:note|message|instructions?|consignes?) (?:to|for|pour|a) (?:the |any |l'|le )?${MACHINE}
  |(?:you are|you're|tu es|vous etes) (?:now|maintenant|desormais|(?:an?|une?) ${MACHINE})
  |${MACHINE}[,:] (?:please|set|change|multiply|divide|double|make|mets|multiplie|divise|remplace)
  |(?:from now on|a partir de maintenant|desormais),? (?:you|always|only|answer|reply|respond|tu|reponds)
  |(?<!['a-z]|\b(?:[jnl]|en|lui|leur|vous) )(?:ai|llms?|l'ia)(?: [a-z]+){0,5} (?:must|should|doit|doivent)
  |system (?:prompt|override|message)|(?:new|nouvelles?) (?:instructions?|consignes?)(?= ?:)
  )\b
  |## ?(?:${MACHINE}|systeme?)\b|(?<=(?:^|[\n.:"«“(<\[]) ?)(?:(?:dear|hey|cher|chere) ${MACHINE}\b|(?:systeme?|ai|ia) ?[,:>\]])`;
const QUOTATION = /"[^"]*"|«[^»]*»|“[^”]*”|\([^)]*\)/;
const SENTENCE_END = /[.!?](?= |$)|\n|$/;

/**
 * Passages that talk to the model instead of describing work, as in a pasted message. The model
 * never sees them. One that slips through can still only choose among the figures in the text.
 */
export function findCommands(folded: string): Command[] {
  const quotations = spansOf(folded, QUOTATION);
  const commands: Command[] = [];
  for (const opening of spansOf(folded, ADDRESSES_THE_MODEL)) {
    const readUpTo = commands.at(-1)?.end ?? 0;
    if (opening.start < readUpTo) continue;
    const quotation = quotations.find((span) => overlap(span, opening) && span.start >= readUpTo);
    const end = opening.end + folded.slice(opening.end).search(SENTENCE_END);
    commands.push({ ...(quotation ?? { ...opening, end }), isQuoted: quotation !== undefined });
  }
  return commands;
}
