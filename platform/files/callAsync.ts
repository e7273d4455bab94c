/** Turns what a synchronous native call throws into a rejection. */
export function callAsync<Result>(callNative: () => Result): Promise<Result> {
  return Promise.resolve().then(callNative)
}
