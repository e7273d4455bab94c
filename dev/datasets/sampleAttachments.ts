import type { SampleContext } from "./sampleContext"

export async function seedSampleAttachments(_context: SampleContext): Promise<void> {}
