const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

/**
 * Runs a transaction again if it lost a race: for a reference or an idempotency key, which the
 * next try finds stored, or for a random ticket code.
 */
export async function retryRaces(transaction, triesLeft = 3) {
  try {
    return await transaction();
  } catch (error) {
    if (!triesLeft || ![UNIQUE_VIOLATION, DEADLOCK].includes(error.code)) throw error;
    return retryRaces(transaction, triesLeft - 1);
  }
}
