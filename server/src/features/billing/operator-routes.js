import { pageOf, readCursor } from '../../http/paging.js';
import { cursor, idParams, object, page, uuid } from '../../http/schemas.js';
import { STATEMENT_COLUMNS, statement, status } from './statements.js';

const STATEMENTS_A_PAGE = 200;
const config = { access: 'operator' };

export default async function operatorBillingRoutes(app) {
  app.get(
    '/operator/statements',
    {
      config,
      schema: {
        summary: "Every organization's statements, newest first",
        querystring: object({}, { organizationId: uuid, status, cursor }),
        response: { 200: page(statement) },
      },
    },
    async ({ query: filter }) => {
      const { rows } = await app.database.query(
        `select ${STATEMENT_COLUMNS} from private.all_statements($1, $2, $3, $4, $5)`,
        [
          filter.organizationId,
          filter.status,
          ...readCursor(filter.cursor, 2),
          STATEMENTS_A_PAGE + 1,
        ],
      );
      return pageOf(rows, STATEMENTS_A_PAGE, ({ month, id }) => [`${month}-01`, id]);
    },
  );

  app.patch(
    '/operator/statements/:id',
    {
      config,
      schema: {
        summary: 'Move a statement from open to invoiced, or from invoiced to paid',
        params: idParams,
        body: object({ status }),
        response: { 200: statement },
      },
    },
    async ({ params, body }) => {
      const { rows } = await app.database.query(
        `select ${STATEMENT_COLUMNS} from private.mark_statement($1, $2)`,
        [params.id, body.status],
      );
      return rows[0];
    },
  );
}
