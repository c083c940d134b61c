/** A device with a mouse also has a physical keyboard, so focusing an input covers nothing. */
export function hasFinePointer(): boolean {
  return false;
}
