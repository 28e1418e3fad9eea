import { useCallback, useEffect, useRef } from "react";

/** Returns a function that resolves once `condition` is true or the component has unmounted. */
export function useWaitUntil(condition: boolean): () => Promise<void> {
  const promiseRef = useRef<Promise<void> | null>(null);

  useEffect(() => {
    if (condition) return;
    let resolvePromise: () => void;
    promiseRef.current = new Promise((resolve) => {
      resolvePromise = resolve;
    });
    return () => resolvePromise();
  }, [condition]);

  return useCallback(() => promiseRef.current ?? Promise.resolve(), []);
}
