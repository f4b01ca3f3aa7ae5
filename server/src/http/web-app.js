import path from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import files from '@fastify/static';

const root = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
const hidden = { config: { access: 'public' }, schema: { hide: true } };

/** Serves the app's web build under /app/. The page may contact no other server. */
export async function serveWebApp(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The door's decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(files, { root, serve: false, preCompressed: true, suppressWarning: true });

  for (const url of ['/', '/app'])
    app.get(url, hidden, (_request, reply) => reply.redirect('/app/'));

  // These are named by their content. The page's policy binds them, so they need not repeat it.
  app.get('/app/assets/*', { ...hidden, helmet: false }, (request, reply) =>
    reply
      .header('x-content-type-options', 'nosniff')
      .sendFile(request.params['*'], path.join(root, 'assets'), { maxAge: '1y', immutable: true }),
  );

  // Any path that is no file is a screen.
  app.get('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
