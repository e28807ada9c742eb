import { useEffect, useState } from 'react';

/** Reports a condition only once it has held for a while, and its end at once. */
export function useOnceLasting<Condition>(condition: Condition, waitMs: number) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(!!condition), waitMs);
    return () => clearTimeout(timer);
  }, [condition, waitMs]);
  return lasted ? condition : null;
}
