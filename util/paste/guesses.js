// Guesses each row's phase and level from its headings. In doubt it has no phase, and is required.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { asksForRollbackPlan, levelOfHeading, topicOf } from "./meaning";

const PHASE_OF = { before: "pre", after: "post", deploySteps: "post", failure: "post" };
const NOTHING = { topic: null, passedOn: null, level: null };

// What a heading says, given what the one over it says. Of its `topic`, only "before", "after" and
// "failure" are `passedOn` to inner headings. A plan or an approval is no step for a failure.
const senseWithin = (outer, name) => {
  const own = outer.passedOn === "before" ? "before" : topicOf(name);
  const inherited = own === "check" && outer.passedOn === "failure" ? null : outer.passedOn;
  const passedOn = ["before", "after", "failure"].includes(own) ? own : inherited;
  return { topic: own === "deploySteps" ? own : (passedOn ?? own), passedOn };
};

const senseOf = weakMapMemoize((heading) => {
  if (!heading) return NOTHING;
  const outer = senseOf(heading.outer);
  // A lead-in such as "In this order:" changes nothing.
  const isLeadIn = heading.line.kind !== "heading" && !topicOf(heading.name);
  const sense = isLeadIn ? outer : senseWithin(outer, heading.name);
  if (!heading.isTitle) return { ...sense, level: levelOfHeading(heading.name) ?? outer.level };
  return sense.topic === "before" || sense.topic === "after" ? sense : NOTHING;
});

// A runbook's heading that is itself the item has a say too.
const topicOfRow = ({ line, title, heading }, overPlans) => {
  const sense = senseOf(heading);
  if (line.kind === "heading" && topicOf(title)) return senseWithin(sense, title).topic;
  return sense.topic === "failure" && overPlans.has(heading) ? "check" : sense.topic;
};

// For each topic, the last "before" or "after" up to it.
const latestSides = (topics) => {
  let side = null;
  return topics.map((topic) => (side = topic === "before" || topic === "after" ? topic : side));
};

export const withGuesses = (rows) => {
  const plans = rows.filter(({ heading, title }) =>
    asksForRollbackPlan(heading?.name ?? "", title),
  );
  const overPlans = new Set(plans.map(({ heading }) => heading));
  const topics = rows.map((row) => topicOfRow(row, overPlans));
  const [earlier, later] = [latestSides(topics), latestSides([...topics].reverse()).reverse()];
  return rows.map((row, index) => {
    const topic = topics[index];
    const isTheDeploy =
      topic === "deploy" && earlier[index] === "before" && later[index] === "after";
    const forFailure = topic === "failure";
    const phase = isTheDeploy ? "post" : (PHASE_OF[topic] ?? null);
    const level = senseOf(row.heading).level ?? (forFailure ? "optional" : "required");
    return { ...row, guess: { phase, level, forFailure } };
  });
};
