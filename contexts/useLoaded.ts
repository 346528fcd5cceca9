import { useEffect, useState } from "react";

type Loader<Value> = () => Promise<Value>;

const loaded = new Map<Loader<object>, object>();

export async function load<Value extends object>(loader: Loader<Value>): Promise<Value> {
  const value = await loader();
  loaded.set(loader, value);
  return value;
}

/** What a loader gives, once it has. Suspense is avoided: it holds a fallback for at least 300 ms. */
export function useLoaded<Value extends object>(loader: Loader<Value>): Value | undefined {
  const [value, setValue] = useState(() => loaded.get(loader) as Value | Error | undefined);

  useEffect(() => {
    if (!value) load(loader).then(setValue, setValue);
  }, [loader, value]);

  if (value instanceof Error) throw value;
  return value;
}
