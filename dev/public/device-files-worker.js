// Serves the browser media cache's files from Cache Storage, as a phone serves file:// URIs.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/device-files/')) {
    event.respondWith(
      caches.match(event.request.url).then((file) => file ?? new Response(null, { status: 404 })),
    );
  }
});
