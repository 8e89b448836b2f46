const Sequencer = require("@jest/test-sequencer").default;

// In a fresh clone, Babel takes half a minute over the app for each platform. So one screen suite
// of each starts first, and the others start last, when they find that work in the cache.
module.exports = class extends Sequencer {
  sort(tests) {
    const projectOf = ({ context }) => context.config.displayName.name;
    const turnOf = (test) => {
      if (projectOf(test) === "logic") return 1;
      return test === tests.find((other) => projectOf(other) === projectOf(test)) ? 0 : 2;
    };
    return [...super.sort(tests)].sort((a, b) => turnOf(a) - turnOf(b));
  }
};
