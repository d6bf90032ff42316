/** A map with O(1) writes whose value array keeps its identity until the next write. */
export class SnapshotMap<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  private snapshot: readonly Value[] | null = null;

  get size(): number {
    return this.valuesByKey.size;
  }

  get(key: string): Value | undefined {
    return this.valuesByKey.get(key);
  }

  set(key: string, value: Value): void {
    this.valuesByKey.set(key, value);
    this.snapshot = null;
  }

  delete(key: string): void {
    if (this.valuesByKey.delete(key)) this.snapshot = null;
  }

  listValues(): readonly Value[] {
    this.snapshot ??= Array.from(this.valuesByKey.values());
    return this.snapshot;
  }
}
