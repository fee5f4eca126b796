import { readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../problem';
import { publicPage } from './server';

/** Serves the web build under /app/. An address that is no file is one of the app's own links. */
export async function serveWebApp(http: FastifyInstance, root: string): Promise<void> {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const files = new Set(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/')),
  );
  await http.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });

  for (const entrance of ['/', '/app']) http.get(entrance, publicPage, (_request, reply) => reply.redirect('/app/'));
  http.get<{ Params: { '*': string } }>('/app/*', publicPage, ({ params: { '*': path } }, reply) => {
    if (!files.has(path) && /\.\w+$/.test(path)) throw new Problem('not_found');
    // The build names each of these after its content.
    const hashed = files.has(path) && path.startsWith('static/');
    reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(files.has(path) ? path : 'index.html');
  });
}
