import {
  described,
  idParams,
  instant,
  integer,
  listOf,
  object,
  string,
  uuid,
} from '../../http/schemas.js';
import { heading, withScope } from '../dashboard/index.js';
import { REPORT_FIGURES, readReport } from './queries.js';

const figures = Object.fromEntries(REPORT_FIGURES.map((figure) => [figure, integer]));

const report = object({
  ...heading,
  status: string,
  endsAt: instant,
  rows: listOf(object({ ticketTypeId: uuid, ticketTypeName: string, ...figures })),
  total: object(figures),
  commissionCents: described(integer, 'A memo, outside the net: what the team has earned'),
});

export default async function reportRoutes(app) {
  app.get(
    '/events/:id/report',
    {
      schema: {
        summary: 'The financial report by ticket type, for organizers',
        params: idParams,
        response: { 200: report },
      },
    },
    (request) => withScope(request, readReport),
  );
}
