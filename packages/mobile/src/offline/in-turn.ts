type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue that starts each piece of work once the one before has ended, well or badly. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
