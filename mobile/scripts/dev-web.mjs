import { createReadStream } from 'node:fs';
import react from '@vitejs/plugin-react';
import { createServer, loadConfigFromFile, mergeConfig } from 'vite';
import { appFolder, resolve } from './expo.mjs';
import { writeIconFont } from './icon-font.mjs';

// Tailwind looks for its settings and sources in the working folder.
process.chdir(appFolder);

const { config: buildConfig } = await loadConfigFromFile(
  { command: 'serve', mode: 'development' },
  undefined,
  appFolder,
);

/** The build copies these files beside the app. Here they are served from the package. */
const maplibre = {
  name: 'maplibre',
  configureServer({ middlewares }) {
    for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
      middlewares.use(`${buildConfig.base}maplibre/${file}`, (_request, response) => {
        response.setHeader('Content-Type', 'text/javascript');
        createReadStream(resolve(`maplibre-gl/dist/${file}`)).pipe(response);
      });
    }
  },
};

/** Serves the app from source with hot reload, and passes every other request to the API. Returns the app's address. */
export async function startWebDevServer({ apiUrl, lan }) {
  // With every glyph, a newly used icon needs no restart.
  await writeIconFont({ everyGlyph: true });
  const { moduleTypes } = buildConfig.build.rolldownOptions;
  const server = await createServer(
    mergeConfig(buildConfig, {
      configFile: false,
      cacheDir: '.cache/vite',
      plugins: [react({ jsxImportSource: buildConfig.oxc.jsx.importSource }), maplibre],
      // Vite bundles the packages ahead, in a step that reads none of the build's settings.
      optimizeDeps: {
        entries: ['index.html'],
        rolldownOptions: {
          moduleTypes,
          shimMissingExports: true,
          plugins: buildConfig.plugins,
          resolve: { extensions: buildConfig.resolve.extensions },
          transform: {
            define: Object.fromEntries(
              Object.entries(buildConfig.define).map(([name, value]) => [name, String(value)]),
            ),
          },
        },
      },
      server: {
        host: lan ? '0.0.0.0' : '127.0.0.1',
        proxy: { [`^(?!${buildConfig.base}|/$)`]: { target: apiUrl, ws: true } },
      },
    }),
  );
  await server.listen();
  return server.resolvedUrls.local[0];
}
