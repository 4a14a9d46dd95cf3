// Lets the web build start with no network. The app keeps its own data; no API call passes through here.

// scripts/build-web.ts fills in the build's files and their hash.
const BUILD = { id: 'development', files: [] };
const SLOW_NETWORK_MS = 4000;

async function saveBuild() {
  const cache = await caches.open(BUILD.id);
  await cache.addAll(['/', ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(older.map((id) => caches.delete(id)));
  await self.clients.claim();
}

const saved = (path) => caches.match(path, { ignoreVary: true });

/** The server's page comes first, so that an upgrade shows at the next load. */
async function page(request) {
  const fresh = await fetch(request.url, {
    signal: AbortSignal.timeout(SLOW_NETWORK_MS),
  }).catch(() => null);
  return fresh && fresh.status < 500
    ? fresh
    : ((await saved('/')) ?? fetch(request));
}

self.addEventListener('install', (event) => event.waitUntil(saveBuild()));
self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (BUILD.files.includes(pathname)) {
    event.respondWith(saved(pathname).then((file) => file ?? fetch(request)));
  } else if (request.mode === 'navigate' && !pathname.startsWith('/api/')) {
    event.respondWith(page(request));
  }
});
