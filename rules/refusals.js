// An action or an input that the rules turn down. `code` names the message in the locales.
export class Refusal extends Error {
  constructor(code, detail = {}) {
    super(code);
    this.code = code;
    this.detail = detail;
  }
}

// Typed values with faults, as { field: { code, ...limits } }.
export class InvalidInput extends Error {
  constructor(errors) {
    super(`Invalid input: ${JSON.stringify(errors)}`);
    this.errors = errors;
  }
}

// An action that goes ahead once it is repeated with `confirmed`, and a `reason` if one is needed.
export class Question extends Error {
  constructor(code, detail) {
    super(code);
    this.code = code;
    this.detail = detail;
  }
}
