// Makes a version 7 UUID from a random one. New ids then sort together, so that a paste touches
// one page of each index, not a page for every item.
export const timeOrderedId = (milliseconds, randomUuid) => {
  const time = milliseconds.toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
};
