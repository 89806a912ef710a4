// Usage: node scripts/generateServiceWorker.js <site directory>
const path = require('node:path');
const { generateSW } = require('workbox-build');

async function generateServiceWorker(siteDirectory) {
  const { count, warnings } = await generateSW({
    swDest: path.join(siteDirectory, 'sw.js'),
    globDirectory: siteDirectory,
    // Fonts and WebAssembly lie under assets/node_modules/, which Workbox ignores by default.
    globIgnores: ['_headers', '_redirects', 'metadata.json', '**/*.map'],
    globPatterns: ['**/*'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/__\//],
    // Lazy chunks must load offline during the first visit too.
    clientsClaim: true,
    // An update waits until the user accepts it or closes every tab.
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files.`);
}

generateServiceWorker(path.resolve(process.argv[2]));
