export const OK = 'ok';

/** A success, or the status of the refusal. */
type Outcome = typeof OK | number;

export type Caller = 'nobody' | 'operator' | 'stranger' | 'party' | 'owner';

/** What each caller gets from a call. */
export type Outcomes = Record<Caller, Outcome>;

/** An operator's token is no member's, and the other way round. */
export function members(stranger: Outcome, party: Outcome, owner: Outcome): Outcomes {
  return { nobody: 401, operator: 401, stranger, party, owner };
}

/** For a call that needs no token. */
export function withVisitors(others: Outcomes, nobody: Outcome): Outcomes {
  return { ...others, nobody };
}

export function everyone(outcome: Outcome): Outcomes {
  return { ...members(outcome, outcome, outcome), nobody: outcome, operator: outcome };
}

export const ANYONE = everyone(OK);
export const MEMBERS = members(OK, OK, OK);
export const OWNER = members(404, 404, OK);
export const PARTY = members(404, OK, 404);
export const BOTH = members(404, OK, OK);
export const NOT_ONESELF = members(OK, OK, 400);
export const OPERATORS: Outcomes = { ...everyone(401), operator: OK };
