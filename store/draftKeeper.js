import { createAction } from "@reduxjs/toolkit";
import { logUnexpected } from "../util/log";
import { draftEdited, draftsDropped } from "./drafts";

const WRITE_DELAY_MS = 500;

// A phone stops the timers of an app in the background, and may then end it without notice.
export const appLeft = createAction("drafts/appLeft");

export const readDrafts = async (releaseStore) => {
  const { drafts } = await releaseStore.get("drafts");
  return Object.fromEntries(drafts.map(({ id, ...draft }) => [id, { ...draft, fromDisk: true }]));
};

const withCurrent = (stored, keys, current) => [
  ...stored.filter(({ id }) => !keys.includes(id)),
  ...keys.filter((id) => current[id]).map((id) => ({ id, ...current[id] })),
];

// Middleware that keeps the stored drafts in step with Redux. A keystroke only starts a timer.
export const draftKeeper =
  (releaseStore) =>
  ({ getState }) => {
    const unwritten = new Set();
    let timer = null;

    // In one transaction, so that text which moves from one draft to another is never in both.
    const flush = async () => {
      clearTimeout(timer);
      timer = null;
      const keys = [...unwritten];
      unwritten.clear();
      if (keys.length === 0) return;
      try {
        await releaseStore.save("drafts", null, ({ drafts }) => ({
          drafts: withCurrent(drafts, keys, getState().drafts),
        }));
      } catch (error) {
        logUnexpected(error);
        // They are tried again with the next write.
        keys.forEach((key) => unwritten.add(key));
      }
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
