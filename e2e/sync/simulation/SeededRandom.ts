import { createHash } from "node:crypto";

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed) {}

  /** Returns an integer from 0 to limit - 1. */
  drawInteger(limit) {
    this.drawCount += 1;
    const digest = createHash("sha256").update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() % limit;
  }

  drawBoolean(percentTrue = 50) {
    return this.drawInteger(100) < percentTrue;
  }

  /** Returns undefined if items is empty. */
  pickItem(items) {
    return items[this.drawInteger(items.length)];
  }

  /** weightedItems is a list of [weight, item]. */
  pickWeighted(weightedItems) {
    return this.pickItem(weightedItems.flatMap(([weight, item]) => Array(weight).fill(item)));
  }
}
