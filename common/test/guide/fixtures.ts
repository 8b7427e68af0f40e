export const bin = (id, categoryIds, requiresDropoff = false) => ({
  id,
  localName: id,
  categoryId: categoryIds[0],
  categoryIds,
  requiresDropoff,
});

/** An item of most days, and a kind of its own, unless `more` says otherwise. */
export const rule = (itemKey, { id, categoryId }, more = {}) => ({
  itemKey,
  name: itemKey,
  kindId: itemKey,
  rank: 1,
  binId: id,
  categoryId,
  exceptions: [],
  ...more,
});

export const keysOf = (rules) => rules.map(({ itemKey }) => itemKey);
