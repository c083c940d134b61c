/** A phone activates every role from a hardware keyboard by itself. */
export function getSpaceKeyProps(_onActivate: () => void): object {
  return {};
}
