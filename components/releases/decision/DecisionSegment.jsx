import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { isOutdated, latestDecision } from "../../../rules/gate";
import { hasEnded, isComplete, isDeploying } from "../../../rules/stages";
import { alarmsOf } from "../../../rules/status";
import AppButton from "../../UI/AppButton";
import PageScroll from "../../UI/page/PageScroll";
import Section from "../../UI/Section";
import ShowMore from "../../UI/ShowMore";
import MoveButtons from "../MoveButtons";
import ReleaseNotices from "../ReleaseNotices";
import ReleaseSummary from "../ReleaseSummary";
import { useReleaseMoves } from "../useReleaseMoves";
import ChangedSinceGo from "./ChangedSinceGo";
import DecisionCard from "./DecisionCard";
import DecisionForm from "./DecisionForm";
import DeployBrief from "./DeployBrief";
import GateStatus from "./GateStatus";
import OpenItems from "./OpenItems";
import RemovedBlockers from "./RemovedBlockers";
import Stakes from "./Stakes";

// Room under the caret for the rest of the reason's field and for both verdicts.
const VERDICT_CLEARANCE = 150;

// Reads from the top: can we go, what stops us, what are we accepting, how do we get back.
const DecisionSegment = ({
  record,
  now,
  visit,
  formOpen,
  request,
  onOpenForm,
  onDecided,
  onShowItem,
}) => {
  const t = useWords();
  const { release, decisions } = record;
  const scroll = useRef(null);
  const moves = useReleaseMoves(record);
  const latest = latestDecision(record);
  const stopped = latest?.verdict === "nogo";
  // What a new decision or stage brings stands at the top.
  useEffect(() => {
    scroll.current?.scrollToTop();
  }, [decisions.length, release.stage]);

  // The decisions of a complete release keep their colours.
  const alarmCount = isComplete(record) ? 0 : alarmsOf(record, now).length;
  const card = (one) => (
    <DecisionCard key={one.id} record={record} decision={one} alarmCount={alarmCount} />
  );
  const last = latest && <Section title={t("decision.last")}>{card(latest)}</Section>;
  // A decision that still holds is the first thing to know. An outdated one is background.
  const lastComesFirst = !isOutdated(record) || isComplete(record);
  const open = (group) => (
    <OpenItems group={group} record={record} now={now} visit={visit} onShow={onShowItem} />
  );

  return (
    <PageScroll
      ref={scroll}
      bottomOffset={VERDICT_CLEARANCE}
      contentContainerStyle={[layout.segment, styles.parts]}
    >
      <ReleaseSummary record={record} now={now} />
      <ReleaseNotices record={record} now={now} />
      {isDeploying(record) && <DeployBrief release={release} rollBack={moves.rollBack} />}
      <GateStatus record={record} now={now} />
      {lastComesFirst && last}
      {stopped && !isDeploying(record) && (
        <MoveButtons
          moves={[moves.rollBack, moves.reschedule, moves.backToPrep, moves.closeUndeployed]}
        />
      )}
      {open("blockers")}
      {open("warnings")}
      <ChangedSinceGo record={record} />
      <RemovedBlockers record={record} />
      {!isDeploying(record) && <Stakes release={release} />}
      {formOpen && <DecisionForm record={record} request={request} onDecided={onDecided} />}
      {!formOpen && !isComplete(record) && (
        <AppButton look="outlined" label={t("decision.record")} onPress={onOpenForm} />
      )}
      {!lastComesFirst && last}
      {!hasEnded(record) && open("beforeClosing")}
      {!stopped && <MoveButtons look="plain" moves={[moves.backToPrep]} />}
      {decisions.length > 1 && (
        <Section title={t("decision.earlier")}>
          <ShowMore rows={decisions.slice(0, -1).reverse()} atFirst={3}>
            {(rows) => rows.map(card)}
          </ShowMore>
        </Section>
      )}
    </PageScroll>
  );
};

export default DecisionSegment;

const styles = StyleSheet.create({ parts: { gap: space.md } });
