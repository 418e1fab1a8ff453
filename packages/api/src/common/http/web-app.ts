import { extname, resolve } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[0-9a-f]{32}[^/]*$/;

function isScreen({ method, path }: Request): boolean {
  return ['GET', 'HEAD'].includes(method) && !path.startsWith('/api/') && !extname(path);
}

/** Serves the browser build. The app routes by itself, so each screen's address gets its one page. */
export function serveWebApp(app: NestExpressApplication, webRoot: string): void {
  const root = resolve(webRoot);
  app.useStaticAssets(root, {
    redirect: false,
    setHeaders: (response: Response, path: string) => {
      if (HASHED_NAME.test(path)) response.set('Cache-Control', 'max-age=31536000, immutable');
    },
  });
  app.use((request: Request, response: Response, next: NextFunction) =>
    isScreen(request) ? response.sendFile('index.html', { root }) : next(),
  );
}
