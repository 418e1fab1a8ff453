import type {
  AnsweredLine,
  DraftAnswer,
  LanguageModel,
  RevisionAnswer,
} from '@saybill/api/drafting';

// By the time a model reads a text, the server has turned each amount into a plain number.
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const UNIT = String.raw`(?:(h|days?|jours?|journées?|m²|km|m|months?|mois)(?![\p{L}²]))`;
const CURRENCY = '(?: (?:[€£$]|[A-Z]{3}))?';
const CLIENT =
  /\b(?:(?:[Cc]liente?|[Cc]ustomer)\b(?: is| c'est)?[ :]*([\p{L}'& -]+)|(?:[Ff]or|[Pp]our|[Cc]hez) ((?:(?:M|Mr|Mrs|Dr)\. )?\p{Lu}[\p{L}'-]*(?: (?:& )?\p{Lu}[\p{L}'-]*)*))/u;
const TERMS =
  /\([^)\d]*\)|\S+@\S+|(?:[\d.,]+ ?% )?\b(?:(?:no |plus )?vat|tva|due|payable|valid|valable)\b(?:[^,;\n]|,\d)*/giu;
const BETWEEN_ITEMS = /[;\n]|[,.](?: |$)| \+ |(?<=\d.*) (?:and|plus|then|et|puis) /;
const AT_A_RATE = new RegExp(
  `^(.*)(?<![\\d.])${NUMBER} ?${UNIT}?(\\D*) (?:at|à|x|@) ${NUMBER}`,
  'u',
);
const MEASURED = new RegExp(`^(.*?)${NUMBER} ${UNIT}(\\D*)$`, 'u');
const PRICED = new RegExp(
  `^(.*?)(?: at| for| à| pour| to)? ?${NUMBER}${CURRENCY}(?: (?:for|pour|de) (.*))?$`,
  'u',
);
const STARTS_WITH_MEASURE = new RegExp(`^${NUMBER}(?: ${UNIT} (?:at|à|x|@) |${CURRENCY}$)`, 'u');

function joinWords(...parts: (string | undefined)[]): string {
  return parts
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ :-]*(?:(?:and|et|of|de) )?|[ :-]+$/g, '');
}

/** Reads "work, N units at P", "work N units" and "work P". Anything else has no price. */
function readItem(item: string): AnsweredLine {
  const [, before, quantity, , after, price] = AT_A_RATE.exec(item) ?? MEASURED.exec(item) ?? [];
  if (quantity)
    return {
      work: joinWords(before, after),
      quantity: Number(quantity),
      price: Number(price ?? 0),
    };
  const priced = PRICED.exec(item);
  return {
    work: joinWords(priced?.[1] ?? item, priced?.[3]),
    quantity: 1,
    price: Number(priced?.[2] ?? 0),
  };
}

function readNote(note: string): { client: string | null; items: string[] } {
  const [said = '', named, introduced] = CLIENT.exec(note.replace(TERMS, '')) ?? [];
  const items: string[] = [];
  for (const part of note.replace(said, '').replace(TERMS, '').split(BETWEEN_ITEMS)) {
    const item = joinWords(part);
    const previous = items.at(-1);
    const completesPrevious =
      previous && !readItem(previous).price && STARTS_WITH_MEASURE.test(item);
    if (completesPrevious) items[items.length - 1] = `${previous} ${item}`;
    else if (/[\p{L}\d]/u.test(item)) items.push(item);
  }
  return { client: (named ?? introduced)?.trim() ?? null, items };
}

function draft(message: string): DraftAnswer {
  const { client, items } = readNote(/^Note in \w+: ([^]*)\n---$/m.exec(message)?.[1] ?? '');
  const lines = items.map(readItem);
  return { client, prices: lines.map(({ price }) => price).filter(Boolean), lines };
}

/** Reads "add <item>", "remove <line>", and a new quantity or price for a line. */
function revise(message: string): RevisionAnswer {
  const [listed = '', request = ''] = message.split(/^Request: /m);
  const labels = [...listed.matchAll(/^\d+\. (.*): /gm)].map(([, label = '']) => label);
  const { client, items } = readNote(request.replace(/ (?:and|et) /g, ', '));

  const edits = items.flatMap((words): RevisionAnswer['edits'] => {
    const added = /^(?:add|r?ajouter?) (.*)/i.exec(words)?.[1];
    const { work: name, quantity, price } = readItem(added ?? words);
    if (added) return [{ words, action: 'add', name, quantity, price }];

    const said = words.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
    const named = labels.find((label) => said.some((word) => label.toLowerCase().includes(word)));
    const work = named ?? labels[0];
    if (!work) return [];
    if (/^(?:remove|delete|drop|enlève|supprime|retire)/i.test(words))
      return named ? [{ words, action: 'remove', work }] : [];
    if (!price && name === words) return [];
    return [
      {
        words,
        action: 'set',
        work,
        ...(price && quantity === 1 ? { price } : { quantity, price }),
      },
    ];
  });
  return { edits: client ? [...edits, { words: client, action: 'client', name: client }] : edits };
}

export function standInAnswer(name: string, message: string): DraftAnswer | RevisionAnswer {
  return name === 'revision' ? revise(message) : draft(message);
}

/** Reads a few plain phrasings without a model. Its answers are checked like any model's. */
export const standInLanguageModel: LanguageModel = {
  answer: async ({ name, message, schema }) => schema.parse(standInAnswer(name, message)),
};
