import type { Storage } from "@/device/storage";

/** Storage in a map. `fails` decides which calls reject. */
export class MemoryStorage implements Storage {
  values: Map<string, string>;
  fails = (_operation: "get" | "set" | "remove", _key: string) => false;
  /** Every write in order; a removal has no value. */
  writes: { key: string; value?: string }[] = [];

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  async get(key: string) {
    if (this.fails("get", key)) throw new Error(`Cannot read ${key}`);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    if (this.fails("set", key)) throw new Error(`Cannot write ${key}`);
    this.values.set(key, value);
    this.writes.push({ key, value });
  }

  async remove(key: string) {
    if (this.fails("remove", key)) throw new Error(`Cannot remove ${key}`);
    this.values.delete(key);
    this.writes.push({ key });
  }
}
