import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build where there is one, and answers everything that has no route. */
export async function webRoutes(app, { webRoot }) {
  const hasBuild = Boolean(webRoot) && existsSync(webRoot);
  if (hasBuild) {
    await app.register(fastifyStatic, {
      root: webRoot,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader('cache-control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (hasBuild && isPage) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
