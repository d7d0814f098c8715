interface Memo<Result> {
  next?: WeakMap<object, Memo<Result>>;
  known?: { result: Result };
}

/**
 * Remembers a result for as long as its arguments live. An order's state is immutable and shares
 * whatever an edit left alone, so saving one door recomputes one door.
 */
export function memoize<Args extends object[], Result>(compute: (...args: Args) => Result): (...args: Args) => Result {
  const root: Memo<Result> = {};
  return (...args) => {
    let memo = root;
    // `map` and `filter` pass an index after the declared arguments.
    for (const arg of args.slice(0, compute.length)) {
      const next = (memo.next ??= new WeakMap<object, Memo<Result>>());
      memo = next.get(arg) ?? {};
      next.set(arg, memo);
    }
    return (memo.known ??= { result: compute(...args) }).result;
  };
}
