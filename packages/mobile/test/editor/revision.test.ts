import { aiDraftSchema, UNITS } from '@saybill/shared';
import fc from 'fast-check';
import { draftFromAi, draftToAi } from '@/draft/ai-draft';
import { chooseClient, editLine } from '@/draft/edit-draft';
import { reviseDraft, undoRevision } from '@/draft/revision';
import { SAMPLE_DRAFT, SAMPLE_PROFILE, SAMPLE_TRANSCRIPT } from '../support/samples';

const context = { profile: SAMPLE_PROFILE, today: '2026-03-01', language: 'fr' };
const open = (reply = {}) =>
  draftFromAi({ ...SAMPLE_DRAFT, ...reply }, { text: SAMPLE_TRANSCRIPT, type: 'quote' }, context);

function revise(draft, change, more = {}) {
  const sent = aiDraftSchema.parse(draftToAi(draft));
  const echo = { ...sent, lines: sent.lines.map((line, origin) => ({ ...line, origin })) };
  const reply = { ...echo, ...change(echo) };
  return { ...reviseDraft(draft, { sent, reply, language: 'fr', ...more }), reply };
}

const figures = fc.record({
  description: fc.constantFrom('Paint', 'Tile', 'Travel'),
  quantity: fc.integer({ min: 1, max: 100_000 }).map((hundredths) => hundredths / 100),
  unit: fc.constantFrom(...UNITS),
  unit_price: fc.nat(10_000_000).map((cents) => cents / 100),
  vat_rate: fc.constantFrom(null, 0, 5.5, 8.1, 20),
});
const anyLine = figures.map((own) => ({ ...SAMPLE_DRAFT.lines[0], ...own }));
const fate = fc.oneof(fc.constant({}), fc.constant(null), figures);

test('any revision gives exactly the reply’s figures, and Undo gives back the draft', () => {
  const property = fc.property(
    fc.array(fc.tuple(anyLine, fate), { minLength: 1, maxLength: 6 }),
    fc.array(anyLine, { maxLength: 2 }),
    fc.constantFrom(20, 5.5),
    (fated, added, vat_rate) => {
      const draft = open({ lines: fated.map(([line]) => line) });
      const revision = revise(draft, ({ lines }) => ({
        vat_rate,
        lines: [
          ...added.map((line) => ({ ...line, origin: null })),
          ...lines.flatMap((line, index) =>
            fated[index][1] ? { ...line, ...fated[index][1] } : [],
          ),
        ],
      }));

      expect(draftToAi(revision.after)).toEqual(aiDraftSchema.parse(revision.reply));
      expect(undoRevision(revision.after, revision)).toEqual(draft);
    },
  );
  fc.assert(property, { seed: 2026, numRuns: 150 });
});

test('a field that the AI left alone stays as it was typed', () => {
  const opened = open();
  const draft = editLine(opened, opened.lines[0].id, { unit_price: '1 250,5' });
  const { after, changes } = revise(draft, ({ lines }) => ({
    lines: [{ ...lines[0], quantity: 4 }],
  }));

  expect(after.lines).toEqual([{ ...draft.lines[0], quantity: '4' }]);
  expect(changes).toMatchObject([{ kind: 'edited', fields: ['quantity'] }]);
});

test('a changed field takes the reply’s flags, and Undo brings back its own', () => {
  const guessed = { field: 'quantity', reason: 'not_said' };
  const doubtful = { field: 'unit_price', reason: 'unclear' };
  const draft = open({ lines: [{ ...SAMPLE_DRAFT.lines[0], flags: [guessed] }] });
  const revision = revise(draft, ({ lines }) => ({
    lines: [{ ...lines[0], quantity: 4, unit_price: 300, flags: [doubtful] }],
    flags: [{ field: 'lines', reason: 'unused_price', words: '40' }],
  }));

  expect(revision.after).toMatchObject({
    lines: [{ flags: [doubtful] }],
    flags: [{ words: '40' }],
  });
  expect(undoRevision(revision.after, revision)).toEqual(draft);
});

test('a flag that the change settles goes, and Undo brings it back', () => {
  const draft = open({ flags: [{ field: 'lines', reason: 'unused_price', words: '40' }] });
  const revision = revise(draft, ({ lines }) => ({
    lines: [...lines, { ...lines[0], description: 'Travel', unit_price: 40, origin: null }],
    flags: [],
  }));

  expect(revision.after.flags).toEqual([]);
  expect(undoRevision(revision.after, revision)).toEqual(draft);
});

test('another client is only suggested, and never for a draft whose client is fixed', () => {
  const draft = chooseClient(open(), SAMPLE_PROFILE.id);
  const rename = () => ({ client: { name: 'Oriol', email: null } });
  const match = { id: 'oriol' };

  expect(revise(draft, rename, { match }).after.client).toMatchObject({
    id: 'oriol',
    suggested: true,
  });
  expect(revise(draft, rename, { match, keepsClient: true }).after.client).toBe(draft.client);
});
