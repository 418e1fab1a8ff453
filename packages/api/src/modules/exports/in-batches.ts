export const BATCH_ROWS = 500;

/** Reads a long list a query at a time, so that a slow download holds no connection and little memory. */
export async function* inBatches<Row>(
  readAfter: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows = await readAfter(undefined);
  while (rows.length > 0) {
    yield rows;
    rows = await readAfter(rows.at(-1));
  }
}
