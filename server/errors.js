import { CLIMBS_LIMIT, NOTES_LIMIT } from '../rules/climb.js';
import { FIRST_DAY } from '../rules/days.js';
import { BATCH_RECORDS, RECORD_CHARACTERS } from '../rules/records/kinds.js';
import { isTimeOut } from './database.js';
import { LimitReached } from './rate_limits.js';

const REFUSALS = {
  invalid_request: [400, 'A field is missing or malformed'],
  invalid_email: [400, 'email is not a valid address'],
  undeliverable_email: [400, 'email was refused by the mail server; check the address'],
  unknown_peak: [400, 'peak_id is not one of the 39 peaks'],
  invalid_day: [400, 'climbed_on must be a calendar day, as YYYY-MM-DD'],
  day_too_early: [400, `climbed_on cannot be before ${FIRST_DAY}`],
  future_day: [400, 'climbed_on cannot be in the future'],
  invalid_precision: [400, 'date_precision must be day, month, year or unknown, and climbed_on its first day'],
  invalid_plan_day: [400, 'planned_on and added_on must be calendar days, as YYYY-MM-DD'],
  notes_too_long: [400, `notes cannot be longer than ${NOTES_LIMIT} characters`],
  unknown_achievement: [400, 'id is not a known achievement'],
  wrong_code: [401, 'code is wrong or has expired'],
  unauthorized: [401, 'Authorization must hold a current bearer token'],
  account_deleted: [401, 'The account was deleted'],
  not_found: [404, 'There is no such route'],
  climb_limit: [409, `An account holds at most ${CLIMBS_LIMIT} climbs`],
  batch_too_large: [413, `A batch holds at most ${BATCH_RECORDS} rows`],
  record_too_large: [413, `A row holds at most ${RECORD_CHARACTERS} characters, with its rival notes`],
  rate_limited: [429, 'Too many codes or wrong tries; try again later'],
  mail_unavailable: [503, 'The code could not be sent; try again later'],
  database_unavailable: [503, 'The database did not answer in time; try again later'],
  server_error: [500, 'The server failed; try again later'],
};

/** `details` go into the reply beside the code, and may replace the message. */
export class Refusal extends Error {
  constructor(code, details) {
    const [statusCode, message] = REFUSALS[code];
    super(details?.message ?? message);
    Object.assign(this, { code, statusCode, details });
  }
}

export function replyWithError(error, request, reply) {
  const send = ({ statusCode, code, message, details }) =>
    reply.code(statusCode).send({ error: { code, message, ...details } });
  if (error instanceof Refusal) return send(error);
  if (error instanceof LimitReached) {
    reply.header('retry-after', Math.ceil(error.waitMs / 1000));
    return send(new Refusal('rate_limited'));
  }
  const { statusCode, message } = error;
  if (statusCode === 413)
    return send({
      statusCode,
      code: 'too_large',
      message: `body is larger than ${request.routeOptions.bodyLimit / 1024} KB`,
    });
  if (statusCode < 500) return send({ statusCode, code: 'invalid_request', message });
  // Only the stack: a database error's other fields can quote a row, and with it a hiker's notes.
  request.log.error({ route: request.routeOptions.url }, error.stack);
  return send(new Refusal(statusCode === 503 || isTimeOut(error) ? 'database_unavailable' : 'server_error'));
}
