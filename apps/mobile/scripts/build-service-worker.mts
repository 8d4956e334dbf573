import { generateSW } from 'workbox-build';

// Only the exported files are cached. Without `runtimeCaching`, no API response passes through the service worker.
const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Replaces the default, which would skip the fonts: Expo exports them under a node_modules directory.
  globIgnores: ['metadata.json', '**/*.{map,br,gz}'],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  // These names contain a hash of their content.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  navigateFallbackDenylist: [/^\/(orgs|files|health|openapi\.json)\b/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/service-worker.js',
});

if (warnings.length > 0) throw new Error(`generateSW reported warnings:\n${warnings.join('\n')}`);
