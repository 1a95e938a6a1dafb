/** Pairs things off one to one, the closest first. Two that are `Infinity` apart are never paired. */
export function closestPairs<A, B>(ones: A[], others: B[], apart: (one: A, other: B) => number): Map<A, B> {
  const choices: { one: A; other: B; distance: number }[] = [];
  for (const one of ones) {
    for (const other of others) {
      const distance = apart(one, other);
      if (distance < Infinity) choices.push({ one, other, distance });
    }
  }
  const pairs = new Map<A, B>();
  const single = new Set(others);
  for (const { one, other } of choices.sort((a, b) => a.distance - b.distance)) {
    if (!pairs.has(one) && single.delete(other)) pairs.set(one, other);
  }
  return pairs;
}
