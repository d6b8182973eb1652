type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs in the order given. A job's failure goes to its own caller and stops no other job. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
