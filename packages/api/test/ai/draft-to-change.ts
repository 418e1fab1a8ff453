import { drafted } from './support.ts';

export const draft = await drafted(
  'Painting 3 days at 250, 4 brushes at 6, fix the gate, for Dupont, dupont@example.com',
  [
    ['Painting', 3, 250],
    ['Brushes', 4, 6],
    ['Fix the gate', 1, 0],
  ],
  { client: 'Dupont' },
);
export const [painting, brushes, gate] = draft.lines.map((line, origin) => ({ ...line, origin }));
export const edit = (action, work, quantity = 0, price = 0) => ({ action, work, quantity, price });
