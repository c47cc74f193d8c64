/** Keeps one loaded value, and loads again when the key changes or the last attempt failed. */
export function keepLatest<Value>(): (key: string, load: () => Promise<Value>) => Promise<Value> {
  let kept: { key: string; value: Promise<Value> } | undefined;
  return (key, load) => {
    if (kept?.key === key) return kept.value;
    const value = load();
    kept = { key, value };
    value.catch(() => kept?.value === value && (kept = undefined));
    return value;
  };
}
