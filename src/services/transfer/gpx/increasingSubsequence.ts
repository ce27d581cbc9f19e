interface ListNode {
  value: number;
  previous: ListNode | undefined;
}

/** Returns the longest strictly increasing subsequence of `values`. */
export function findLongestIncreasingSubsequence(values: readonly number[]): number[] {
  // tails[i] is the smallest last element of any increasing subsequence of length i + 1.
  const tails: ListNode[] = [];
  let index = 0;
  for (const value of values) {
    // Consecutive values are close, so scanning from the previous index beats a binary search.
    while ((tails[index - 1]?.value ?? -Infinity) >= value) index -= 1;
    while ((tails[index]?.value ?? Infinity) < value) index += 1;
    tails[index] = { value, previous: tails[index - 1] };
  }

  const subsequence: number[] = [];
  for (let node = tails.at(-1); node; node = node.previous) subsequence.push(node.value);
  return subsequence.reverse();
}
