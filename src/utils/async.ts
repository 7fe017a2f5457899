type Enqueue = <T>(job: () => Promise<T>) => Promise<T>;

export function delay(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** Resolves to undefined if the promise has not settled in time. */
export function withTimeout<T>(
  promise: Promise<T>,
  ms: number,
): Promise<T | undefined> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<undefined>(resolve => {
    timer = setTimeout(() => resolve(undefined), ms);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Runs jobs one after another. A job that fails does not stop the next. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
