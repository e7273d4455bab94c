import type { SampleContext } from "./sampleContext"

export async function seedSampleBudgets(_context: SampleContext): Promise<void> {}
