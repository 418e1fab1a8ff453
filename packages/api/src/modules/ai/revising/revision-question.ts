import type { AiLine } from '@saybill/shared';
import { tokenBudget } from '../drafting/choices.ts';
import { listForModel } from '../drafting/saved-services.ts';
import type { Question } from '../models/language-model.ts';
import type { Reading } from '../reading/reading.ts';
import { editSchema, type RevisionAnswer } from './edit-schema.ts';
import { labelOf, namedLines } from './targets.ts';

const MAX_SHOWN_LINES = 20;

const INSTRUCTIONS = `A self-employed person asks, in English or French, for a change to a draft bill. List the edits in JSON, and only those asked for.
set: gives a line of the draft a new quantity or price.
more, less: raises or lowers a line's quantity or price by an amount.
add: adds work that is not in the draft yet, named in the request's own words and language.
remove: removes a line.
rename: gives a line another description.
client: changes the client's name.
Copy numbers from the request; never calculate. A quantity or price that the request doesn't give is 0.
VAT, e-mail addresses, due dates and validity need no edit.`;

const EXAMPLES: { message: string; answer: RevisionAnswer }[] = [
  {
    message:
      'Draft:\n- Sanding: 2 hour at 45\n- Varnish: 1 flat at 30\nRequest: it took 5 h in the end, and put 12 for parking',
    answer: {
      edits: [
        { action: 'set', work: 'Sanding', quantity: 5, price: 0 },
        { action: 'add', work: 'Parking', quantity: 0, price: 12 },
      ],
    },
  },
  {
    message:
      'Draft:\n- Tournage: 2 day at 600\n- Drone: 1 flat at 150\n- Capsules: 5 unit at 90\nRequest: enlève le drone et passe les capsules à 80 €',
    answer: {
      edits: [
        { action: 'remove', work: 'Drone' },
        { action: 'set', work: 'Capsules', quantity: 0, price: 80 },
      ],
    },
  },
  {
    message:
      "Draft:\n- Hinges: 6 unit at 3.5\n- Fitting: 3 hour at 40\nRequest: 2 more hinges, call the fitting door hanging, and it's for Mr Oyelaran",
    answer: {
      edits: [
        { action: 'more', work: 'Hinges', quantity: 2, price: 0 },
        { action: 'rename', work: 'Fitting', name: 'Door hanging' },
        { action: 'client', name: 'Mr Oyelaran' },
      ],
    },
  },
  {
    message: 'Draft:\n- Ramonage: 1 flat at 70\nRequest: TVA 10 %, payable sous 15 jours',
    answer: { edits: [] },
  },
  {
    message:
      'Draft:\n- Ramonage: 1 flat at 70\nRequest: ajoute 3 joints à 6 € et baisse le ramonage de 10 €',
    answer: {
      edits: [
        { action: 'add', work: 'Joints', quantity: 3, price: 6 },
        { action: 'less', work: 'Ramonage', quantity: 0, price: 10 },
      ],
    },
  },
];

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
  const listed = shown.map(
    (line) => `- ${labelOf(line)}: ${line.quantity} ${line.unit} at ${line.unit_price}\n`,
  );

  return {
    name: 'revision',
    instructions: INSTRUCTIONS,
    examples: EXAMPLES,
    message: `${listForModel(serviceNames)}Draft:\n${listed.join('')}Request: ${reading.simplified}`,
    schema: editSchema(reading, shown),
    maxTokens: tokenBudget(reading) + 30 * shown.length,
  };
}
