import type { Example } from '../models/language-model.ts';
import type { RevisionAnswer } from './edit-schema.ts';

/** A line that isn't shown is null, so that the others keep their numbers. */
export function toMessage(lines: readonly (string | null)[], request: string): string {
  const listed = lines.map((line, index) => (line ? `${index + 1}. ${line}\n` : ''));
  return `Draft:\n${listed.join('')}Request: ${request}`;
}

function example(lines: string[], request: string, ...edits: RevisionAnswer['edits']): Example {
  return {
    message: toMessage(lines, request),
    // With its space, a copied word is the same token as in the request.
    answer: { edits: edits.map((edit) => ({ ...edit, words: ` ${edit.words}` })) },
  };
}

export const EXAMPLES = [
  example(
    ['Sanding: 2 hour at 45', 'Varnish: 1 flat at 30'],
    'it took 5 h in the end, and put 12 for parking',
    { words: 'it took 5 h', action: 'set', work: 'Sanding', quantity: 5 },
    { words: 'put 12 for parking', action: 'add', name: ' parking', quantity: 1, price: 12 },
  ),
  example(
    ['Tournage: 2 day at 600', 'Vues aériennes: 1 flat at 150', 'Capsules: 5 unit at 90'],
    'bon tu enlèves le drone tu passes les capsules à 80 € le tournage ne change pas',
    { words: 'enlèves le drone', action: 'remove', work: 'Vues aériennes' },
    { words: 'les capsules à 80 €', action: 'set', work: 'Capsules', price: 80 },
  ),
  example(
    ['Brass hinge: 6 unit at 3.5', 'Fitting: 3 hour at 40'],
    "I used 2 more hinges, line 2 should say door hanging, and it's for Mr Oyelaran",
    { words: '2 more hinges', action: 'more', work: 'Brass hinge', quantity: 2 },
    { words: 'line 2 should say', action: 'rename', work: 'Fitting', name: 'Door hanging' },
    { words: "it's for Mr Oyelaran", action: 'client', name: 'Mr Oyelaran' },
  ),
  example(
    ['Ramonage: 1 flat at 70'],
    "c'est un logement ancien donc TVA 10 %, payable à 15 jours",
    { words: 'TVA 10 %, payable à 15 jours', action: 'none' },
  ),
  example(
    ['Yoga class: 8 unit at 25', 'Room hire: 1 flat at 60'],
    "er one fewer class, halve the room and they also want a stretching plan I'll price it later",
    { words: 'one fewer class', action: 'less', work: 'Yoga class', quantity: 1 },
    { words: 'halve the room', action: 'halve', work: 'Room hire' },
    { words: 'a stretching plan', action: 'add', name: ' stretching plan', quantity: 1, price: 0 },
  ),
  example(
    ['Tonte: 4 hour at 35', 'Évacuation: 1 flat at 70'],
    "rajoute 3 h de désherbage et baisse l'évacuation de 10 €",
    { words: '3 h de désherbage', action: 'add', name: ' désherbage', quantity: 3, price: 0 },
    {
      words: "baisse l'évacuation de 10 €",
      action: 'less',
      work: 'Évacuation',
      price: 10,
    },
  ),
  example(['Menu design: 1 flat at 220', 'Printed menus: 40 unit at 3'], '260 not 220', {
    words: '260 not 220',
    action: 'set',
    work: 'Menu design',
    price: 260,
  }),
];
