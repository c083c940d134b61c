export function hasFinePointer(): boolean {
  return matchMedia('(pointer: fine)').matches;
}
