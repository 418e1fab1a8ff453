import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Recordings, picked files, logos and pdf.js's pages all live at blob: or data: addresses.
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'blob:', 'data:'],
      frameSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // The page loads only from its own origin, and this would break a trial over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
});

/** Keeps one account's replies out of a shared browser's or a proxy's cache. */
export function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
