import { type ReactNode, useEffect, useState } from 'react';

/** Mounts content that starts off screen after the first frame, so that it does not delay what is visible. */
export function BelowFold({ children }: { children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    // Not a transition: a form field that mounts concurrently misses a value that is set in the meantime.
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
