// What each step does about each kind of concern, gravest first.
export const REFUSES = "refuses";
export const REASON = "needsReason";
const ASKS = "asks";

export const CONCERN_TABLE = {
  unmetBlocker: { go: REFUSES, startDeploy: REFUSES, markDeployed: REASON, close: REASON },
  standingNoGo: { startDeploy: REFUSES, close: REASON },
  outdatedGo: { startDeploy: REFUSES, markDeployed: REASON, close: REASON },
  breach: { close: REASON },
  failedCheckpoint: { close: REASON },
  otherVersion: { startDeploy: ASKS, markDeployed: REASON, close: REASON },
  deployedBeforeGo: {},
  waivedBlocker: { go: ASKS, startDeploy: ASKS },
  waivedPost: { go: ASKS, startDeploy: ASKS },
  openBlocking: { close: REASON },
  changedSinceGo: { startDeploy: ASKS, markDeployed: ASKS },
  staleGo: { startDeploy: ASKS },
  openRequiredPost: { close: REASON },
  overdueCheckpoint: { close: REASON },
  pendingCheckpoint: { close: REASON },
  openRequired: { go: ASKS },
  noRollbackCriteria: { go: ASKS },
  noDecider: { go: ASKS },
};

export const CONCERN_KINDS = Object.keys(CONCERN_TABLE);
export const WAIVER_KINDS = ["waivedBlocker", "waivedPost"];
