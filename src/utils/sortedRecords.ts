/**
 * Returns the index after the last record that fails `isInSuffix`. It scans
 * from the end, so its cost does not grow with the number of older records.
 */
export function findSuffixIndex<Item>(
  records: readonly Item[],
  isInSuffix: (record: Item) => boolean,
): number {
  for (let index = records.length; index > 0; index--) {
    const record = records[index - 1];
    if (record !== undefined && !isInSuffix(record)) {
      return index;
    }
  }
  return 0;
}

/** Keeps `records` ascending by `field`, also after the phone's clock was set back. */
export function insertSortedRecord<Item>(
  records: readonly Item[],
  newRecord: Item,
  field: keyof Item,
): Item[] {
  const index = findSuffixIndex(
    records,
    record => record[field] > newRecord[field],
  );
  return records.slice(0, index).concat([newRecord], records.slice(index));
}

export function sortByField<Item>(records: Item[], field: keyof Item): Item[] {
  return [...records].sort((first, second) => {
    if (first[field] === second[field]) {
      return 0;
    }
    return first[field] < second[field] ? -1 : 1;
  });
}
