type Call = () => Promise<unknown>;

/** Runs calls one at a time, in the order made. A failure reaches only its own caller. */
export function createCallQueue(): (call: Call) => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();

  return async (call) => {
    const result = previous.then(call, call);
    previous = result;
    await result;
  };
}
