// Serves the preview's files from Cache Storage, so that their URIs work as media sources.
self.addEventListener("install", () => self.skipWaiting())
self.addEventListener("activate", event => event.waitUntil(self.clients.claim()))
// A hard reload bypasses the active worker, and the page then asks to be claimed.
self.addEventListener("message", event => event.waitUntil(self.clients.claim()))

self.addEventListener("fetch", event => {
  if (event.request.url.startsWith(`${self.location.origin}/files/`)) {
    event.respondWith(serveFile(event.request))
  }
})

async function serveFile(request) {
  const response = await self.caches.match(request.url)
  if (!response) return new Response(null, { status: 404 })

  // Audio and video elements can seek only in a source that answers range requests.
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get("range") ?? "")
  if (!range) return response
  const blob = await response.blob()
  const start = Number(range[1])
  const part = blob.slice(start, range[2] ? Number(range[2]) + 1 : undefined, blob.type)
  return new Response(part, {
    status: 206,
    headers: { "content-range": `bytes ${start}-${start + part.size - 1}/${blob.size}` },
  })
}
