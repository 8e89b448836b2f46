// React takes a stack for up to 10,000 elements in each second of this clock, which therefore
// stands still. Jest would keep 100 frames of each stack, and every call of the clock.
Error.stackTraceLimit = 8;
globalThis.performance.now = () => 0;

// Each use of one of these asks Jest's resolver for its module again.
const native = require("react-native");
for (const name of ["Platform", "Pressable", "StyleSheet", "Text", "View"]) {
  Object.defineProperty(native, name, { value: native[name] });
}
