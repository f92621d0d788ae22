import isEqual from 'fast-deep-equal';

/**
 * For a form that opened with these values: gives the fields that its next save should send, so
 * that it never undoes what was changed elsewhere. A field once sent is sent from then on, since a
 * save whose reply was lost may have gone through.
 */
export function trackChanges<Values extends object>(
  opened: Partial<Values>,
): (values: Values) => Partial<Values> {
  const changed = new Set<keyof Values>();
  return (values) => {
    const changes: Partial<Values> = {};
    for (const field of Object.keys(values) as (keyof Values)[]) {
      if (!isEqual(values[field], opened[field])) changed.add(field);
      if (changed.has(field)) changes[field] = values[field];
    }
    return changes;
  };
}

/**
 * The same for a list: gives what was added and removed in the form, applied to the list as it now
 * stands on the server.
 */
export function trackListChanges<Item>(opened: Item[]): (edited: Item[], latest: Item[]) => Item[] {
  const has = (list: Item[], item: Item): boolean => list.some((other) => isEqual(other, item));
  const known = [...opened];
  return (edited, latest) => {
    known.push(...edited);
    const kept = edited.filter((item) => has(latest, item) || !has(opened, item));
    return [...kept, ...latest.filter((item) => !has(known, item))];
  };
}

/** One try at saving a form. A create sends `values` under the key; an edit sends `changes`. */
export interface Submission<Values> {
  values: Values;
  changes: Partial<Values>;
  /** The same on every try. */
  idempotencyKey: string;
}
