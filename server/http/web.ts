import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type RequestHandler, Router } from 'express';
import staticFiles from 'express-static-gzip';
import helmet from 'helmet';
import type { Backend } from '../backend';
import { packageRoot } from '../paths';
import { FOR_GOOD } from './answer';
import { appLinks } from './app-links';
import { shopPage } from './shop-page';

const WEB_BUILD = join(packageRoot, 'dist/web');
const HASHED_NAME = /-[0-9A-Z]{8}\.[a-z.]+$/;
const BUILT_FILE = /^\/assets\/|\.\w+$/;

function securityHeaders(publicUrl: string): RequestHandler {
  const overTls = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and the font loader write their style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A chosen photo is read and resized in the page.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Over plain HTTP, as on a shop's own network, browsers only complain of these.
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
  });
}

/** The web build of the app. Any path that is not a file is one of its screens. */
export function webApp(backend: Backend): Router {
  const files = staticFiles(WEB_BUILD, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path) ? `public, ${FOR_GOOD}` : 'no-cache',
        ),
    },
  });
  const screensAsIndex: RequestHandler = (request, _response, next) => {
    if (!BUILT_FILE.test(request.path)) request.url = '/index.html';
    next();
  };
  const readIndex = (): Promise<string> =>
    readFile(join(WEB_BUILD, 'index.html'), 'utf8');
  return Router()
    .use(
      securityHeaders(backend.settings.publicUrl),
      appLinks(backend.settings),
    )
    .get('/s/:slug', shopPage(backend, readIndex))
    .use(screensAsIndex, files);
}
