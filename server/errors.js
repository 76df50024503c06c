import { CLIMBS_LIMIT, NOTES_LIMIT } from '../rules/climb.js';
import { FIRST_DAY } from '../rules/days.js';
import { BATCH_RECORDS, RECORD_CHARACTERS } from '../rules/records/kinds.js';

const REFUSALS = {
  invalid_request: [400, 'A field is missing or malformed'],
  invalid_email: [400, 'email is not a valid address'],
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
  rate_limited: [429, 'Too many codes were requested; try again later'],
  mail_unavailable: [503, 'The code could not be sent; try again later'],
};

export class Refusal extends Error {
  constructor(code, headers = {}) {
    const [statusCode, message] = REFUSALS[code];
    super(message);
    Object.assign(this, { code, statusCode, headers });
  }
}

export function replyWithError(error, request, reply) {
  const send = (status, code, message) => reply.code(status).send({ error: { code, message } });
  if (error instanceof Refusal) {
    reply.headers(error.headers);
    return send(error.statusCode, error.code, error.message);
  }
  if (error.statusCode === 413)
    return send(413, 'too_large', `body is larger than ${request.routeOptions.bodyLimit / 1024} KB`);
  if (error.statusCode < 500) return send(error.statusCode, 'invalid_request', error.message);
  // Only the stack: a database error's other fields can quote a row, and with it a hiker's notes.
  request.log.error({ route: request.routeOptions.url }, error.stack);
  return send(500, 'server_error', 'The server failed; try again later');
}
