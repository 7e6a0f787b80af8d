/** Settles as `promise` does, or rejects once `timeoutMs` has elapsed. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`Promise did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
