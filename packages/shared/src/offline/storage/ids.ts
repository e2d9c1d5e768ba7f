import { v7 } from "uuid";

/** Record ids and idempotency keys are generated on the device, so they exist offline. */
export function generateId(): string {
  return v7();
}
