import type { SampleContext } from "./sampleContext"

export async function seedSampleRevisions(_context: SampleContext): Promise<void> {}
