type SerialRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the operations passed to it one at a time, in call order. */
export function createSerialRunner(): SerialRunner {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function runSerially(operation) {
    const result = lastOperation.then(operation);
    // The caller receives a rejection through `result`; later operations still run.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
