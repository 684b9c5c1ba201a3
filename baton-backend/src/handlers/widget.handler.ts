import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import express, { type Express } from 'express';

// File names carry no hash, so a page opened before a deployment can still load the lazy bundles.
const CACHE_CONTROL_BY_FILE = {
  'widget.js': 'public, max-age=300',
  'panel.js': 'public, no-cache',
  'chat.js': 'public, no-cache',
};

const compress = promisify(gzip);

/**
 * Serves the widget's bundles from `directory`. `express.static` is unsuitable: it does not
 * compress, and it derives ETags from modification times, which Cloud Functions resets.
 */
export function createWidgetHandler(directory: string): Express {
  const app = express().disable('x-powered-by');
  for (const [fileName, cacheControl] of Object.entries(CACHE_CONTROL_BY_FILE)) {
    app.get(`/${fileName}`, async (request, response) => {
      const source = await readFile(path.join(directory, fileName));
      response.type('js').vary('Accept-Encoding').set({
        'Access-Control-Allow-Origin': '*',
        'Cache-Control': cacheControl,
        'Cross-Origin-Resource-Policy': 'cross-origin',
        'X-Content-Type-Options': 'nosniff',
      });
      if (request.acceptsEncodings('gzip')) {
        response.set('Content-Encoding', 'gzip').send(await compress(source));
      } else {
        response.send(source);
      }
    });
  }
  return app;
}
