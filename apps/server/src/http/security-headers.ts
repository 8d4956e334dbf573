import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export function registerSecurityHeaders(app: FastifyInstance): void {
  // Built once. @fastify/helmet would parse these options again for every request.
  const setHeaders = helmet({
    // Other hosts under the operator's domain are not ours to pin to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // React Native for Web creates its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A picked photo or spreadsheet is read through a blob: or data: URL.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        workerSrc: [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
