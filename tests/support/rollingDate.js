// V8 refuses an ISO time with a part out of range, such as month 13. Hermes rolls it over.
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d)(?::([\d.]+))?(?:Z|([+-])(\d\d):?(\d\d)))?$/;
const { parse, UTC } = Date;

const parseRollingOver = (text) => {
  const time = parse(text);
  const parts = Number.isNaN(time) && ISO.exec(text);
  if (!parts) return time;
  const [, year, month, day, hour = 0, minute = 0, second = 0, sign, hours = 0, minutes = 0] =
    parts;
  const offset = (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes));
  return UTC(year, month - 1, day, hour, minute - offset, 0, Math.round(second * 1000));
};

export const rollingOver = (Base) =>
  new Proxy(Base, {
    get: (target, name) => (name === "parse" ? parseRollingOver : target[name]),
    construct: (target, args) =>
      args.length === 1 && typeof args[0] === "string"
        ? new target(parseRollingOver(args[0]))
        : new target(...args),
  });
