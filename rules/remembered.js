// Records and their lists never change in place, so what is worked out from one can be kept.
export const remembered = (workOut) => {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, workOut(source));
    return results.get(source);
  };
};
