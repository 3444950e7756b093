/** Runs calls one at a time, in the order made. A failure reaches only its own caller. */
export function createQueue() {
  let previous: Promise<unknown> = Promise.resolve();

  return function inOrder<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = previous.then(call, call);
    previous = result;
    return result;
  };
}
