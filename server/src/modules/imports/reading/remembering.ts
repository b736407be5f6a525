const MOST_REMEMBERED = 10_000;

/** Most cells repeat one not far above them, so the work on each text is done once. */
export function remembering<Result>(work: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size > MOST_REMEMBERED) results.clear();
    const result = work(text);
    results.set(text, result);
    return result;
  };
}
