import { ANSWER_LIMIT_MS } from '../utils/transfer';

const TRANSACTION_REQUEST = /\/documents:(commit|batchGet)\b/;

/**
 * Firestore gives a transaction's requests no time limit, and has no setting for one.
 * It does nothing else during a commit, so a lost one would stop every listener and write.
 */
export function limitTransactionRequests() {
  const { prototype } = XMLHttpRequest;
  const { open } = prototype;
  prototype.open = function (this: XMLHttpRequest, ...details: unknown[]) {
    Reflect.apply(open, this, details);
    if (TRANSACTION_REQUEST.test(String(details[1]))) {
      this.timeout = ANSWER_LIMIT_MS;
    }
  };
}
