import type { SqlConnection, SqlValue } from "@/lib/services/sqlConnection"

import { setSplashMessage } from "./splashScreen"

type WorkerRequest = { storageName: string } | { sql: string; parameters: SqlValue[] }
type WorkerReply = { rows: SqlValue[][] } | { errorMessage: string }

/** Opens sqlite-wasm in a worker. The browser build of expo-sqlite has no FTS5. */
export async function openWorkerConnection(storageName: string): Promise<SqlConnection> {
  const { held: heldLocks = [] } = await navigator.locks.query()
  if (heldLocks.some(lock => lock.name === storageName)) {
    setSplashMessage("Sheaf is open in another tab. Close that tab to continue here.")
  }
  const worker = new Worker("/sqliteWorker.mjs", { type: "module" })

  function sendRequest(request: WorkerRequest): Promise<SqlValue[][]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel()
      port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
        port1.close()
        if ("rows" in data) resolve(data.rows)
        else reject(new Error(data.errorMessage))
      }
      worker.postMessage(request, [port2])
    })
  }

  try {
    await sendRequest({ storageName })
  } catch (error) {
    worker.terminate()
    throw error
  }
  return {
    executeQuery: (sql, parameters) => sendRequest({ sql, parameters }),
    closeConnection: () => Promise.resolve(worker.terminate()),
  }
}
