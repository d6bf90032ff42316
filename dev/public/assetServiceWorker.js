self.addEventListener('activate', (event) =>
  event.waitUntil(self.clients.claim())
);

// Serves the files from cacheBundledAssets when the network is off.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (new URL(request.url).pathname.startsWith('/assets')) {
    event.respondWith(
      fetch(request).catch(() => caches.match(request, { ignoreVary: true }))
    );
  }
});
