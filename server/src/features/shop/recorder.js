import { retryRaces } from '../../database/retry.js';
import { ApiError } from '../../http/errors.js';
import { inGroups } from './groups.js';

function unlessRefused({ refusal, field, ...answer }) {
  if (!refusal) return answer;
  const { status, code, message } = refusal;
  throw new ApiError(status, code, message, field ? { [field]: message } : undefined);
}

const oneByOne = (answerAll, keysOf) => {
  const answer = inGroups(answerAll, keysOf);
  return (shopKeyId, request) => answer(shopKeyId, request).then(unlessRefused);
};

/** Stores what shops report. Each SQL function takes a group of requests and answers every one. */
export function createRecorder(database) {
  async function record(name, shopKeyId, requests, ...options) {
    const values = [shopKeyId, JSON.stringify(requests), ...options];
    const text = `select * from private.${name}(${values.map((_, index) => `$${index + 1}`)})`;
    const { rows } = await retryRaces(() => database.query({ name, text, values }));
    return rows;
  }

  async function recordSales(shopKeyId, sales, allOrNothing = false) {
    const rows = await record('record_shop_sales', shopKeyId, sales, allOrNothing);
    return rows.map((row) => ({
      ...row,
      tickets: row.codes.map((code) => ({ code })),
      withdrawn: row.withdrawn || undefined,
    }));
  }

  return {
    recordBatch: (shopKeyId, sales) => recordSales(shopKeyId, sales, true),
    recordSale: oneByOne(recordSales),
    recordRefund: oneByOne(
      (shopKeyId, refunds) => record('record_refunds', shopKeyId, refunds),
      ({ reference, saleReference }) => [`refund ${reference}`, `sale ${saleReference}`],
    ),
    recordWithdrawal: oneByOne(
      (shopKeyId, withdrawals) => record('record_withdrawals', shopKeyId, withdrawals),
      ({ saleReference }) => [`sale ${saleReference}`],
    ),
  };
}
