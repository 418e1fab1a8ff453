import { describe, expect, it } from 'vitest';
import { drafted, reasons } from './support.ts';

describe('second thoughts', () => {
  const answer = [
    ['Fan', 1, 140],
    ['Doorbell', 1, 80],
  ];

  it.each([
    'oh actually scrap the doorbell',
    'wait, take the doorbell off',
    'no the doorbell forget it',
  ])('drop a line that was taken back, and point out its price: %s', async (remark) => {
    const draft = await drafted(`fan 140, doorbell 80, ${remark}`, answer);
    expect([draft.lines.length, reasons(draft)]).toEqual([1, ['lines: unused_price']]);
  });

  it('change a line that the model listed again, and point out its old price', async () => {
    const text = 'fan 140, doorbell 80. Actually, put the fan at 160';
    const draft = await drafted(text, [...answer, ['Put the fan', 1, 160]]);
    expect(draft).toMatchObject({
      lines: [
        { description: 'Fan', unit_price: 160 },
        { description: 'Doorbell', unit_price: 80, flags: [] },
      ],
      flags: [{ reason: 'unused_price', words: '140' }],
    });
  });

  it('keep a like line that was added', async () => {
    const text = 'fan 140, doorbell 80. Oh wait, another fan at 160';
    const { lines } = await drafted(text, [...answer, ['Another fan', 1, 160]]);
    expect(lines.map((line) => line.unit_price)).toEqual([140, 80, 160]);
  });

  it('only flag a line that may have been', async () => {
    const draft = await drafted('fan 140, doorbell 80, remove the doorbell', answer);
    expect(draft.lines.map(reasons)).toEqual([[], ['unit_price: unclear']]);
  });
});

describe('a figure that the lines add up to', () => {
  const answer = [
    ['Painting', 3, 250],
    ['Paint', 1, 50],
  ];

  it.each(['total 800', 'so 800 altogether', 'ça fait 800 HT'])(
    'is no line in %j',
    async (total) => {
      for (const lines of [answer, [...answer, ['Total', 1, 800]]]) {
        const draft = await drafted(`Painting 3 days at 250, paint 50, ${total}`, lines);
        expect([draft.lines.length, draft.uncertain]).toEqual([2, []]);
      }
    },
  );

  it('stays a flagged line when it may be work', async () => {
    const text = 'Painting 3 days at 250, paint 50, scaffold 800';
    const { lines } = await drafted(text, [...answer, ['Scaffold', 1, 800]]);
    expect(reasons(lines[2])).toEqual(['unit_price: unclear']);
  });
});

describe('a rate on two lines', () => {
  const answer = [
    ['Filming', 3, 65],
    ['Editing', 7, 65],
  ];

  it.each([
    '3 h filming and 7 h editing, both at 65/h',
    'My rate is 65 an hour. Filming 3 h, editing 7 h',
  ])('is trusted when it stands apart: %s', async (text) => {
    expect((await drafted(text, answer)).uncertain).toEqual([]);
  });

  it.each([
    'Filming 3 h at 65/h, editing 7 h',
    'Filming 3 hours, 65 an hour, and 7 hours editing at my usual rate',
  ])('is flagged when it was said of one: %s', async (text) => {
    const { lines } = await drafted(text, answer);
    expect(reasons(lines[1])).toContain('unit_price: unclear');
  });
});

describe('a slip of the model', () => {
  it('is mended and flagged when a long list lost a measure', async () => {
    const answer = [
      ['Tap', 1, 85],
      ['Hose', 1, 12],
      ['Trap', 1, 9],
      ['Labour', 1, 42],
    ];
    const { lines } = await drafted('Tap 85\nHose 12\nTrap 9\nLabour 2 hrs @ 42', answer);
    expect([lines[3].quantity, reasons(lines[3])]).toEqual([2, ['quantity: unclear']]);
  });

  it('gives a measure back to the line in whose words it stands', async () => {
    const draft = await drafted('mowing 60 euros hedge 25 metres at 6 euros a metre', [
      ['Mowing', 25, 60],
      ['Hedge', 1, 6],
    ]);
    expect([draft.lines.map((line) => line.quantity), draft.uncertain]).toEqual([[1, 25], []]);
  });

  it.each([
    ['Tap 85, two weeks to pay', 'Payment due in 2 weeks'],
    ['Tap 85', 'Garden tap'],
  ])('adds no line to %j for %j', async (text, work) => {
    expect(
      (
        await drafted(text, [
          ['Tap', 1, 85],
          [work, 1, 0],
        ])
      ).lines,
    ).toHaveLength(1);
  });

  it('does not lose unpriced work that it translated', async () => {
    const { lines } = await drafted('Robinet 85, débouchage', [
      ['Robinet', 1, 85],
      ['Unblocking', 1, 0],
    ]);
    expect(reasons(lines[1])).toContain('description: not_said');
  });
});
