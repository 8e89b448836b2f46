export const colors = {
  primary: "#2563EB",
  primaryTint: "#DBEAFE",
  onPrimaryTint: "#1D4ED8",
  page: "#F5F5F5",
  card: "#FFFFFF",
  text: "#111827",
  muted: "#4B5563",
  divider: "#E0E0E0",
  faintLine: "#EDEDED",
  ripple: "rgba(17, 24, 39, 0.12)",
  border: "#8E8E8E",
  error: "#BA1A1A",
  scrim: "rgba(17, 24, 39, 0.45)",
  clear: "transparent",
};

// Each pair is just over 4.5:1, so none may be given opacity.
export const tones = {
  quiet: { ink: "#5F6B6C", fill: colors.clear },
  grey: { ink: "#5F6B6C", fill: "#E8E8E8" },
  orange: { ink: "#A75500", fill: "#FFE8D6" },
  blue: { ink: "#0175B3", fill: "#E6F7FF" },
  plum: { ink: "#924275", fill: "#FFD8EB" },
  green: { ink: "#007D3F", fill: "#D3F8D3" },
  red: { ink: "#B73023", fill: "#F5D7D7" },
};

export const toneOf = {
  stage: {
    prep: "grey",
    decision: "orange",
    deploy: "blue",
    monitoring: "plum",
    complete: "green",
  },
  risk: { low: "grey", medium: "orange", high: "red" },
  level: { required: "quiet", recommended: "grey", optional: "grey" },
  status: {
    open: "orange",
    done: "green",
    na: "grey",
    pending: "grey",
    ok: "green",
    failed: "red",
  },
  concern: {
    unmetBlocker: "red",
    standingNoGo: "red",
    outdatedGo: "red",
    breach: "red",
    failedCheckpoint: "red",
    otherVersion: "orange",
    deployedBeforeGo: "orange",
    waivedBlocker: "orange",
    waivedPost: "orange",
    openBlocking: "orange",
    changedSinceGo: "orange",
    staleGo: "orange",
    openRequiredPost: "orange",
    overdueCheckpoint: "red",
    pendingCheckpoint: "plum",
    openRequired: "orange",
    noRollbackCriteria: "orange",
    noDecider: "orange",
  },
  attention: {
    rolledBack: "red",
    overdue: "red",
    deploying: "blue",
    awaitsDecision: "orange",
    awaitsNewDecision: "orange",
    awaitsDeploy: "blue",
  },
  outcome: {
    go: "green",
    goOutdated: "orange",
    goForOtherVersion: "orange",
    goReplaced: "grey",
    goRolledBack: "grey",
    nogo: "red",
    closedUndeployed: "red",
    stoppedDuringDeploy: "red",
    rolledBack: "red",
    succeeded: "green",
    succeededWithIssues: "orange",
  },
};

export const radius = { tile: 8, card: 12, chip: 16, search: 20 };
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TAP_TARGET = 48;
export const shadow = { boxShadow: "0 1px 3px rgba(17, 24, 39, 0.1)" };

// Pinned bars stop growing here, as the system's own do, so that the content keeps some room.
export const BAR_TEXT_SCALE = 1.4;

export const type = {
  caption: { fontSize: 12, lineHeight: 16 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  item: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  section: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
};
