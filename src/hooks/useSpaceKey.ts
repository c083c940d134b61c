/** A phone activates every role from a hardware keyboard by itself. */
export function useSpaceKey(_onActivate: () => void): object {
  return {};
}
