// React takes a stack for each element and reads this clock for each unit of work. Jest would keep
// 100 frames of the one, and every call of the other.
Error.stackTraceLimit = 8;
globalThis.performance.now = Date.now;
