// The streaming parser is the judge of a file's syntax, but it is written in JavaScript. So it is
// not shown the rows that the engine's own JSON.parse, some 60 times faster, can take whole.
import { JSONParser, TokenType } from "@streamparser/json";
import { TABLE_NAMES } from "../../rules/records";
import { BackupFault } from "./check";
import { MAX_DEPTH, rowEnd, TABLE_DEPTH, wholeRowAt } from "./wholeRow";

const PATHS = ["$.formatVersion", "$.exportedAt", ...TABLE_NAMES.map((table) => `$.${table}.*`)];
// How much text may wait for the rest of its row. A longer row is streamed.
const MAX_WAITING = 1024 * 1024;

// Takes a backup's text in pieces, and calls `onKey(key, isArray)`, `onHeader(key, value)` and
// `onRow(table, value)` in the file's order.
export const createBackupParser = ({ onKey, onHeader, onRow }) => {
  const stream = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  let key;
  let lastToken;
  let beforeRow = false;
  let waiting = "";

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
    beforeRow = token === TokenType.COMMA && depth === TABLE_DEPTH && TABLE_NAMES.includes(key);
  };
  stream.onValue = ({ value, stack }) => (stack.length === 1 ? onHeader : onRow)(key, value);

  // Only as far as the next comma, since a row may start after it.
  const streamFrom = (text, at) => {
    const next = text.indexOf(",", at) + 1 || text.length;
    beforeRow = false;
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
      if (whole) onRow(key, whole.row);
      else if (beforeRow && text.length - at < mayWait && !rowEnd(text, at)) break;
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
