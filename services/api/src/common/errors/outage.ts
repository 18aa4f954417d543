import { errors as storageErrors } from 'flydrive';
import { QueryRunnerAlreadyReleasedError } from 'typeorm';

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** PostgreSQL: connection exceptions, insufficient resources, shutdown or start-up, and a read-only former primary. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(0800\d|53...|57P0\d|25006)$/;
/** pg gives these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const OUTAGE_ERROR_CLASSES = [
  // TypeORM releases a transaction's connection when it is lost between two statements.
  QueryRunnerAlreadyReleasedError,
  storageErrors.E_CANNOT_CHECK_FILE_EXISTENCE,
  storageErrors.E_CANNOT_READ_FILE,
  storageErrors.E_CANNOT_WRITE_FILE,
];

function getErrorCode(error: Error): string {
  return 'code' in error ? String(error.code) : '';
}

/** Returns whether `error` comes from an unavailable database or file storage, so that a retry can succeed. */
export function isOutage(error: Error): boolean {
  const code = getErrorCode(error);
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    LOST_CONNECTION_PATTERN.test(error.message) ||
    OUTAGE_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)
  );
}

export function describeOutage(error: Error): string {
  const description = error.message || getErrorCode(error);
  return error.cause instanceof Error ? `${description}: ${describeOutage(error.cause)}` : description;
}
