import { idParams, instant, object } from '../../http/schemas.js';
import { withScope } from './parts.js';
import { figures } from './schemas.js';

const WITHDRAWN_NEWS = `
  select coalesce(sum(original_quantity), 0) as sold,
    coalesce(sum(original_amount_cents), 0) as "revenueCents"
  from app.sales
  where event_id = $1 and withdrawn_at is not null and created_at > $2 and created_at <= $3
    and app.is_news(created_at, recorded_at)`;

export default async function newsRoutes(app) {
  app.get('/events/:id/withdrawn-news', {
    schema: {
      summary: "The part of the dashboard's news that is dated in a span and has been withdrawn",
      params: idParams,
      querystring: object({}, { since: instant, until: instant }),
      response: { 200: object(figures) },
    },
    handler(request) {
      const { since = '-infinity', until = 'infinity' } = request.query;
      return withScope(request, async (query, { id }) => {
        const { rows } = await query(WITHDRAWN_NEWS, [id, since, until]);
        return rows[0];
      });
    },
  });
}
