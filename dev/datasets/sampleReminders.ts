import type { SampleContext } from "./sampleContext"

export async function seedSampleReminders(_context: SampleContext): Promise<void> {}
