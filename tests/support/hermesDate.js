// Gives the screen tests the Date of a phone.
import { rollingOver } from "./rollingDate";

// Fake timers put in a Date of their own each time they start, and later put back what they found.
const wrapped = new WeakSet();
let current;
const set = (Base) => {
  current = wrapped.has(Base) ? Base : rollingOver(Base);
  wrapped.add(current);
};
set(Date);
Object.defineProperty(globalThis, "Date", { configurable: true, get: () => current, set });
