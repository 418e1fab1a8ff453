import type { AiLine } from '@saybill/shared';
import { tokenBudget } from '../drafting/choices.ts';
import { listForModel } from '../drafting/saved-services.ts';
import type { Question } from '../models/language-model.ts';
import type { Reading } from '../reading/reading.ts';
import { editSchema, type RevisionAnswer } from './edit-schema.ts';
import { EXAMPLES, toMessage } from './revision-examples.ts';
import { labelOf, namedLines } from './targets.ts';

const MAX_SHOWN_LINES = 20;

const INSTRUCTIONS = `A self-employed person asks, in English or French, for a change to a draft bill. List the edits in JSON, and only those asked for.
words: the part of the request that asks for this edit, copied. Each part gives one edit.
set: gives a line of the draft a new quantity or price.
more, less: raises or lowers a line's quantity or price by an amount.
add: adds work that is not in the draft yet, named in the request's own words and language.
remove: removes a line.
double, triple, halve, free: multiplies a line, or makes it cost nothing.
rename: gives a line another description.
client: changes the client's name.
none: for VAT, e-mail addresses, due dates, validity and remarks.
Copy numbers from the request; never calculate. New work with no price has the price 0.`;

/** Of a long draft, the lines that the request names and then the first ones. */
function linesToShow(reading: Reading, lines: readonly AiLine[]): AiLine[] {
  const shown = [...new Set([...namedLines(reading, lines), ...lines])].slice(0, MAX_SHOWN_LINES);
  return lines.filter((line) => shown.includes(line));
}

export function revisionQuestion(
  reading: Reading,
  lines: readonly AiLine[],
  serviceNames: readonly string[],
): Question<RevisionAnswer> {
  const shown = linesToShow(reading, lines);
  const listed = lines.map((line) =>
    !shown.includes(line)
      ? null
      : `${labelOf(line, lines)}: ${line.quantity} ${line.unit} at ${line.unit_price}`,
  );

  return {
    name: 'revision',
    instructions: INSTRUCTIONS,
    examples: EXAMPLES,
    message: listForModel(serviceNames) + toMessage(listed, reading.simplified),
    schema: editSchema(reading, lines, shown),
    maxTokens: 2 * tokenBudget(reading) + 30 * shown.length,
  };
}
