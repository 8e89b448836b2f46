// Node has these and Hermes does not, so the screen tests run without them.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "ListFormat",
  "DisplayNames",
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete String.prototype.isWellFormed;
delete String.prototype.toWellFormed;
