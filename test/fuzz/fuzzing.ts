import * as fc from "fast-check"

import { ValidationError } from "@/lib/errors/validationError"

const SPECIAL_TOKENS = [
  ...["\0", "\n", "\r", "\t", " ", "\u00a0", "\ufeff"],
  ...["\ud83d", "\u202e", "\u0301", "🍜", "東", "İ"],
  ...["０", "٣", "ﷺ", "constructor", "__proto__", "0", "9999", "1e99", "-1"],
  ...Array.from("\"'\\/.,:;-+%&#*?!|<>()[]{}"),
]
const SPECIAL_VALUES = [null, true, "", [], {}, [null], -1, 0.5, 2 ** 53, 1e308, { toString: 1 }]
const INFLATED_RUN_LENGTH = 100_000

/** Set FUZZ_SEED and FUZZ_SCALE to explore further than CI does. */
export function assertForInputs<Input>(
  arbitrary: fc.Arbitrary<Input>,
  runCount: number,
  checkInput: (input: Input) => unknown,
) {
  const { FUZZ_SEED = 9, FUZZ_SCALE = 1 } = process.env
  const property = fc.asyncProperty(arbitrary, async input => void (await checkInput(input)))
  return fc.assert(property, {
    seed: Number(FUZZ_SEED),
    numRuns: runCount * Number(FUZZ_SCALE),
    endOnFailure: true,
  })
}

/** Resolves to null for an error that has a message for the user. Any other error is a defect. */
export async function catchValidationError<Result>(parseInput: () => Result | Promise<Result>) {
  try {
    return await parseInput()
  } catch (error) {
    if (error instanceof ValidationError) return null
    throw error
  }
}

const tokenText = fc.string({ unit: fc.constantFrom(...SPECIAL_TOKENS), maxLength: 3 })

/** Edits valid samples, because random text would rarely get past a parser's first check. */
export function mutateText(...samples: string[]) {
  const fragments = samples.flatMap(sample => sample.split(/\b/))
  const edit = fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.nat(3),
    insertion: fc.oneof(tokenText, fc.constantFrom(...fragments), fc.nat(99).map(String)),
  })
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { minLength: 1, maxLength: 4 }))
    .map(([sample, edits]) =>
      edits.reduce((text, { position, deleteCount, insertion }) => {
        const index = position % (text.length + 1)
        return text.slice(0, index) + insertion + text.slice(index + deleteCount)
      }, sample),
    )
}

/** Repeats a few characters of a sample in place, so that a superlinear parser times out. */
export function inflateText(...samples: string[]) {
  return fc
    .tuple(fc.constantFrom(...samples), fc.noBias(fc.nat()), fc.integer({ min: 1, max: 4 }))
    .map(([sample, position, length]) => {
      const index = position % sample.length
      const run = "".padEnd(INFLATED_RUN_LENGTH, sample.slice(index, index + length))
      return sample.slice(0, index) + run + sample.slice(index)
    })
}

function listJsonMutations(value: unknown): fc.Arbitrary<unknown>[] {
  const replacement = fc.constantFrom(...SPECIAL_VALUES)
  if (typeof value === "string") return [replacement, tokenText, mutateText(value)]
  if (typeof value !== "object" || value === null) return [replacement]
  const childMutations = Object.entries(value).flatMap(([key, child]) =>
    listJsonMutations(child).map(mutation =>
      mutation.map(mutatedChild => Object.assign(structuredClone(value), { [key]: mutatedChild })),
    ),
  )
  return [replacement, ...childMutations]
}

/** Replaces or edits one value at any depth of `sample`. */
export function mutateJson(sample: unknown) {
  return fc.oneof(...listJsonMutations(sample))
}
