import { existsSync } from 'node:fs';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { LANGUAGES } from '../../rules/sign_in.js';
import { Refusal } from '../errors.js';
import { privacyPage } from '../privacy_page.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

const HEADERS = {
  contentSecurityPolicy: {
    // Helmet's own include upgrade-insecure-requests, which breaks the app over plain HTTP on a home network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web, Leaflet and html2canvas write their styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // The API's address is fixed when the app is built, and may be any origin.
      connectSrc: ['*', 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers complain of these two over plain HTTP.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

function languageWanted({ query, headers }) {
  const accepted = headers['accept-language']?.toLowerCase().match(/\b[a-z]{2}\b/g) ?? [];
  return [query.language, ...accepted].find((language) => LANGUAGES.includes(language)) ?? 'en';
}

/** Serves the privacy page, the browser build where there is one, and whatever has no route. */
export async function webRoutes(app, { webRoot, operatorContact }) {
  await app.register(helmet, HEADERS);
  await app.register(compress, { globalDecompression: false });

  app.get('/privacy', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
      .send(privacyPage(languageWanted(request), operatorContact)),
  );

  const hasBuild = Boolean(webRoot) && existsSync(webRoot);
  if (hasBuild) {
    await app.register(fastifyStatic, {
      root: webRoot,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (response, path) =>
        response
          .setHeader('vary', 'accept-encoding')
          .setHeader('cache-control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage = method === 'GET' && headers.accept?.includes('text/html') && !FILE_PATH.test(url);
    if (hasBuild && isPage) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
