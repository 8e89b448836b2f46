// V8 refuses an ISO time with a part out of range, such as month 13. Hermes rolls it over, and so
// does the Date of the screen tests.
const ISO = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?(?:Z|([+-])(\d\d):?(\d\d))$/;
const { parse, UTC } = Date;

const parseRollingOver = (text) => {
  const time = parse(text);
  const parts = Number.isNaN(time) && ISO.exec(text);
  if (!parts) return time;
  const [, year, month, day, hour, minute, second = 0, sign, hours = 0, minutes = 0] = parts;
  const offset = (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes));
  return UTC(year, month - 1, day, hour, minute - offset, 0, Math.round(second * 1000));
};

const rollingOver = (Base) =>
  new Proxy(Base, {
    get: (target, name) => (name === "parse" ? parseRollingOver : target[name]),
    construct: (target, args) =>
      args.length === 1 && typeof args[0] === "string"
        ? new target(parseRollingOver(args[0]))
        : new target(...args),
  });

// Fake timers put in a Date of their own each time they start, and later put back what they found.
const wrapped = new WeakSet();
let current;
const set = (Base) => {
  current = wrapped.has(Base) ? Base : rollingOver(Base);
  wrapped.add(current);
};
set(Date);
Object.defineProperty(globalThis, "Date", { configurable: true, get: () => current, set });
