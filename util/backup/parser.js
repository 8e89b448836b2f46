// The streaming parser is the judge of a file's syntax, but it is written in JavaScript. So it is
// not shown the rows that the engine's own JSON.parse, some 60 times faster, can take whole.
import { JSONParser, TokenType } from "@streamparser/json";
import { TABLE_NAMES } from "../../rules/records";
import { shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { BackupFault } from "./check";
import { MAX_DEPTH, rowEnd, TABLE_DEPTH, wholeRowAt } from "./wholeRow";

const PATHS = ["$.formatVersion", "$.exportedAt", ...TABLE_NAMES.map((table) => `$.${table}.*`)];
// How much text may wait for the rest of its row. A longer row is streamed.
const MAX_WAITING = 1024 * 1024;

const rowAt = (index) => ({ index, values: 0, characters: 0 });

// Takes a backup's text in pieces, and calls `onKey(key, isArray)`, `onHeader(key, value)` and
// `onRow(table, value)` in the file's order.
export const createBackupParser = ({ onKey, onHeader, onRow }) => {
  const stream = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  let key = "";
  let lastToken;
  let beforeRow = false;
  let waiting = "";
  // A row is held whole, so how much of it has been streamed is counted against the limits.
  let row = rowAt(0);

  // The parser emits rows, not the arrays around them, so the top-level keys are read from tokens.
  stream.onToken = ({ token, value }) => {
    if (depth === 0 && token !== TokenType.LEFT_BRACE) throw new BackupFault("notBackup");
    if (depth === 1) {
      if (lastToken === TokenType.COLON) onKey(key, token === TokenType.LEFT_BRACKET);
      else if (token === TokenType.STRING) key = value;
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_DEPTH) throw new BackupFault("notBackup");
    lastToken = token;
    if (depth < TABLE_DEPTH) row = rowAt(0);
    else if (token === TokenType.COMMA && depth === TABLE_DEPTH) row = rowAt(row.index + 1);
    else if (token === TokenType.COMMA) row.values += 1;
    beforeRow = token === TokenType.COMMA && depth === TABLE_DEPTH && TABLE_NAMES.includes(key);
  };
  stream.onValue = ({ value, stack }) => (stack.length === 1 ? onHeader : onRow)(key, value);

  // Only as far as the next comma, since a row may start after it.
  const streamFrom = (text, at) => {
    const next = text.indexOf(",", at) + 1 || text.length;
    beforeRow = false;
    row.characters += next - at;
    if (row.values > LIMITS.backupRowValues || row.characters > LIMITS.backupRowText) {
      throw new BackupFault("rowTooLarge", { place: `${shorten(key, 40)}[${row.index}]` });
    }
    try {
      stream.write(text.slice(at, next));
    } catch (error) {
      throw error instanceof BackupFault ? error : new BackupFault("notJson");
    }
    return next;
  };

  const consume = (text, mayWait) => {
    let at = 0;
    while (at < text.length) {
      const whole = beforeRow && wholeRowAt(text, at);
      if (whole) {
        onRow(key, whole.row);
        row = rowAt(row.index + 1);
      } else if (beforeRow && text.length - at < mayWait && !rowEnd(text, at)) break;
      at = whole ? whole.next : streamFrom(text, at);
    }
    waiting = text.slice(at);
  };

  return {
    write: (text) => consume(waiting + text, MAX_WAITING),

    // Returns whether the JSON was complete.
    end() {
      consume(waiting, 0);
      return stream.isEnded;
    },
  };
};
