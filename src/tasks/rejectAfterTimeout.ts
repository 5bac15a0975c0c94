export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`The operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
