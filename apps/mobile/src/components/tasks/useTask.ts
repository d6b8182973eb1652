import { useRef, useState } from 'react';

export interface Task {
  busy: boolean;
  /** Says why the last job failed. */
  failure: string | undefined;
  /** Does nothing while another job runs, so a double tap cannot start two. */
  run: (job: () => Promise<void>) => Promise<void>;
}

/** Follows slow work that the user starts, and that can fail. */
export function useTask(describeFailure: (error: unknown) => string): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run(job: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      // Lets the busy indicator show before the job takes the thread.
      await new Promise((resolve) => setTimeout(resolve));
      await job();
    } catch (error) {
      setFailure(describeFailure(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, failure, run };
}
