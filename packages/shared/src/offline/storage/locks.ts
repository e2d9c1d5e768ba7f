import type { Mutex, Semaphore } from "es-toolkit";

/** Releases lock when task has ended, also after a rejection. */
export async function runWithLock<Result>(
  lock: Mutex | Semaphore,
  task: () => Promise<Result>,
): Promise<Result> {
  await lock.acquire();
  try {
    return await task();
  } finally {
    lock.release();
  }
}
