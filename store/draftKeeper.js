import { createAction } from "@reduxjs/toolkit";
import { logUnexpected } from "../util/log";
import { draftEdited, draftsDropped } from "./drafts";

const WRITE_DELAY_MS = 500;

// A phone stops the timers of an app in the background, and may then end it without notice.
export const appLeft = createAction("drafts/appLeft");

export const readDrafts = async (releaseStore) =>
  Object.fromEntries((await releaseStore.list("drafts")).map(({ id, edits }) => [id, edits]));

// Middleware that keeps the stored drafts in step with Redux. A keystroke only starts a timer.
export const draftKeeper =
  (releaseStore) =>
  ({ getState }) => {
    const unwritten = new Set();
    let timer = null;

    const write = (id) => {
      const edits = getState().drafts[id];
      const written = edits
        ? releaseStore.save("draft", id, () => ({ draft: { id, edits } }))
        : releaseStore.delete("draft", id);
      written.catch((error) => {
        logUnexpected(error);
        unwritten.add(id);
      });
    };
    const flush = () => {
      clearTimeout(timer);
      timer = null;
      unwritten.forEach(write);
      unwritten.clear();
    };

    return (next) => (action) => {
      const result = next(action);
      if (draftEdited.match(action)) {
        unwritten.add(action.payload.key);
        timer ??= setTimeout(flush, WRITE_DELAY_MS);
      } else if (draftsDropped.match(action)) {
        action.payload.forEach((key) => unwritten.add(key));
        flush();
      } else if (appLeft.match(action)) flush();
      return result;
    };
  };
