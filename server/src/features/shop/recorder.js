import { retryRaces } from '../../database/retry.js';
import { ApiError } from '../../http/errors.js';
import { inGroups } from './groups.js';
import { issueCodes } from './issuing.js';

// A shop sends the lines of one buyer's order as a batch too.
const CART_LINES = 10;

function unlessRefused(answer) {
  const { refusal, field } = answer;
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
  async function record(name, shopKeyId, requests, { options = [], lane = 'checkout' } = {}) {
    const values = [shopKeyId, JSON.stringify(requests), ...options];
    const text = `select * from private.${name}(${values.map((_, index) => `$${index + 1}`)})`;
    const { rows } = await retryRaces(() => database.query({ name, text }, values, { lane }));
    return rows;
  }

  async function recordSales(shopKeyId, sales, allOrNothing = false) {
    const lane = allOrNothing && sales.length > CART_LINES ? 'bulk' : 'checkout';
    const rows = await record('record_shop_sales', shopKeyId, sales, {
      options: [allOrNothing],
      lane,
    });
    await issueCodes(database, shopKeyId, rows);
    return rows.map(({ id, repeated, refusal, codes, withdrawn }) => ({
      id,
      repeated,
      refusal,
      tickets: codes?.map((code) => ({ code })),
      withdrawn: withdrawn || undefined,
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
