import { object, string } from '../../http/schemas.js';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: '200 once the server is ready, 503 while it cannot reach or hear its database',
        response: { 200: object({ status: string }) },
      },
    },
    async () => {
      app.database.assertListening();
      await app.database.query('select 1');
      return { status: 'ok' };
    },
  );
}
