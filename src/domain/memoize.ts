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
  // `map` and `filter` pass an index after the declared arguments.
  const arity = compute.length;
  return (...args) => {
    let memo = root;
    for (let i = 0; i < arity; i++) {
      const arg = args[i] ?? root;
      let inner = memo.next?.get(arg);
      if (!inner) (memo.next ??= new WeakMap()).set(arg, (inner = {}));
      memo = inner;
    }
    return (memo.known ??= { result: compute(...args) }).result;
  };
}
