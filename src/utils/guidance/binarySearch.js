/** Returns how many of `ascendingValues` are less than or equal to `limit`, in O(log n). */
export function countValuesUpTo(ascendingValues, limit) {
  let low = 0;
  let high = ascendingValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (ascendingValues[middle] <= limit) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
