// A value in the shape that useSyncExternalStore follows.
export const createObservable = (first) => {
  const listeners = new Set();
  let value = first;
  return {
    get: () => value,
    set: (next) => {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
