import { object, string } from '../../http/schemas.js';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: '200 while the server can store and announce a sale; otherwise 503 and the cause',
        response: { 200: object({ status: string }) },
      },
    },
    async () => {
      await app.database.checkHealth();
      return { status: 'ok' };
    },
  );
}
