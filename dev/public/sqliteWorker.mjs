import initializeSqlite from "./vendor/index.mjs"

let database

async function openDatabase(name) {
  // The storage admits one page at a time, so this waits until any other page has closed.
  await new Promise(resolve => {
    navigator.locks.request(name, () => new Promise(() => resolve()))
  })
  const sqlite = await initializeSqlite()
  const pool = await sqlite.installOpfsSAHPoolVfs({ name })
  database = new pool.OpfsSAHPoolDb("/sheaf.db")
  // This file system has no shared memory, which WAL needs in any other locking mode.
  database.exec("pragma locking_mode = exclusive")
  return []
}

function executeQuery({ sql, parameters }) {
  const bind = parameters.length > 0 ? parameters : undefined
  return database.exec({ sql, bind, rowMode: "array", returnValue: "resultRows" })
}

self.onmessage = async ({ data, ports: [replyPort] }) => {
  try {
    const rows = data.storageName ? await openDatabase(data.storageName) : executeQuery(data)
    replyPort.postMessage({ rows })
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message })
  }
}
