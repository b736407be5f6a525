/** Sums by name. */
export class Tally extends Map {
  of(name) {
    return this.get(name) ?? 0;
  }

  add(name, amount = 1) {
    this.set(name, this.of(name) + amount);
  }

  toString() {
    return [...this.keys()]
      .sort()
      .map(name => `${this.of(name).toLocaleString('en').padStart(8)}  ${name}`)
      .join('\n');
  }
}
