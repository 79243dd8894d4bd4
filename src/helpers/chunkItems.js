/** Splits `items` into arrays of `chunkSize`. The last can be shorter. */
export function chunkItems(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}
