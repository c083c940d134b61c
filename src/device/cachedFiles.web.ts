/** A browser keeps no copy of a picked or exported file. */
export function deleteCachedFiles(): void {}
