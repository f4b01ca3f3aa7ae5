import { retryRaces } from '../../database/retry.js';

const TICKETS_A_STEP = 500;
const OVERDUE_SECONDS = 30;

function* stepsOf(sales) {
  let [step, tickets] = [[], 0];
  for (const sale of sales) {
    if (tickets > 0 && tickets + sale.quantity > TICKETS_A_STEP) {
      yield step;
      [step, tickets] = [[], 0];
    }
    step.push(sale);
    tickets += sale.quantity;
  }
  if (tickets > 0) yield step;
}

/** Gives `codes` to the stored sales that came back with none, in short transactions. */
export async function issueCodes(database, shopKeyId, sales) {
  for (const step of stepsOf(sales.filter(({ id, codes }) => id && !codes?.length))) {
    const values = [shopKeyId, step.map(({ id }) => id)];
    const { rows } = await retryRaces(() =>
      database.query('select * from private.issue_codes($1, $2)', values, { lane: 'bulk' }),
    );
    rows.forEach((row, index) => Object.assign(step[index], row));
  }
}

/** Makes the tickets that a crash left owed: all at the start, and later those of other processes. */
export function issueOverdueTickets(app) {
  let idleSeconds = 0;
  const step = () =>
    app.database.query('select private.issue_overdue($1) as more', [idleSeconds], { lane: 'bulk' });
  app.repeat(OVERDUE_SECONDS * 1000, async () => {
    while ((await retryRaces(step)).rows[0].more);
    idleSeconds = OVERDUE_SECONDS;
  });
}
