import { extname, resolve } from 'node:path';
import compression from 'compression';
import express, { type Response, type Router } from 'express';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[0-9a-f]{32}[^/]*$/;

function cacheIfHashed(response: Response, path: string): void {
  if (HASHED_NAME.test(path)) response.set('Cache-Control', 'max-age=31536000, immutable');
}

/** Serves the browser build. The app routes by itself, so each screen's address gets its one page. */
export function webApp(webRoot: string): Router {
  const root = resolve(webRoot);
  return express
    .Router()
    .use(({ method, path }, _response, next) => {
      const isForApp = ['GET', 'HEAD'].includes(method) && !path.startsWith('/api/');
      next(isForApp ? undefined : 'router');
    })
    .use(compression(), express.static(root, { redirect: false, setHeaders: cacheIfHashed }))
    .use(({ path }, response, next) =>
      extname(path) ? next() : response.sendFile('index.html', { root }),
    );
}
