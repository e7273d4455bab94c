import { millisecondsInMinute } from "date-fns/constants"

import { contentRevisions } from "@/lib/database/schema"

import type { SampleContext } from "./sampleContext"

const SAMPLE_REVISIONS = [
  { minutesAgo: 13_100, content: "Kombu, eggs, soy sauce, mirin. Ask Mara about the noodles." },
  {
    minutesAgo: 5_215,
    content: "Soak the kombu for an hour.\nEggs: seven minutes.\n\nTare: soy sauce and mirin.",
  },
  {
    minutesAgo: 850,
    content:
      "Soak the kombu the night before.\nEggs: seven minutes, then ice.\n\nTare: 3 tbsp soy sauce, 2 tbsp mirin, 1 tbsp sugar. Too sweet?",
  },
]

export async function seedSampleRevisions({
  database,
  getMemoByTitle,
}: SampleContext): Promise<void> {
  const memoKey = getMemoByTitle("Weeknight shoyu ramen").key
  const rows = SAMPLE_REVISIONS.map(({ minutesAgo, content }) => ({
    id: database.createId(),
    memoKey,
    content,
    createdAt: database.clock.getCurrentTime() - minutesAgo * millisecondsInMinute,
  }))
  await database.runTransaction(async transaction => {
    await transaction.insert(contentRevisions).values(rows)
  })
}
