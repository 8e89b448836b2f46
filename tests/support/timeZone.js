import { runInThisContext } from "node:vm";

// Jest hands tests a copy of the environment, and only the real one moves the clock's zone.
const { env } = runInThisContext("process");
const original = env.TZ;

export const setTimeZone = (zone) => {
  env.TZ = zone;
};

beforeEach(() => setTimeZone("UTC"));
afterAll(() => {
  if (original) setTimeZone(original);
  else delete env.TZ;
});
