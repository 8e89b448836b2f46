import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Blocker, Flag, Warning } from "../../../constants/icons";
import {
  changesSinceGo,
  isOutdated,
  latestDecision,
  neededBeforeClosing,
  openRequired,
  unmetBlockers,
} from "../../../rules/gate";
import { isComplete } from "../../../rules/stages";
import Card from "../../UI/Card";
import PageScroll from "../../UI/page/PageScroll";
import Section from "../../UI/Section";
import ChangeList from "../ChangeList";
import MoveButtons from "../MoveButtons";
import ReleaseNotices from "../ReleaseNotices";
import { useReleaseMoves } from "../useReleaseMoves";
import DecisionCard from "./DecisionCard";
import DecisionForm from "./DecisionForm";
import GateStatus from "./GateStatus";
import ItemLinks from "./ItemLinks";
import RemovedBlockers from "./RemovedBlockers";
import Stakes from "./Stakes";

// Reads from the top: can we go, what stops us, what are we accepting, how do we get back.
const DecisionSegment = ({ record, onShowItem }) => {
  const { t } = useTranslation();
  const scroll = useRef(null);
  const moves = useReleaseMoves(record);
  const latest = latestDecision(record);
  const earlier = record.decisions.slice(0, -1).reverse();
  const changes = changesSinceGo(record);
  const stopped = latest?.verdict === "nogo";
  // A decision that still holds is the first thing to know. An outdated one is background.
  const lastComesFirst = !isOutdated(record) || isComplete(record);
  const last = latest && (
    <Section title={t("decision.last")}>
      <DecisionCard decision={latest} />
    </Section>
  );
  const links = (key, icon, tone, items) => (
    <ItemLinks
      title={t(`decision.${key}`)}
      icon={icon}
      tone={tone}
      items={items}
      onShowItem={onShowItem}
    />
  );

  return (
    <PageScroll ref={scroll}>
      <ReleaseNotices releaseId={record.release.id} />
      <GateStatus record={record} />
      {lastComesFirst && last}
      {stopped && (
        <MoveButtons
          moves={[moves.reschedule, moves.backToPrep, moves.closeUndeployed, moves.rollBack]}
        />
      )}
      {links("unmetBlockers", Blocker, "red", unmetBlockers(record))}
      {changes.length > 0 && (
        <Section title={t("decision.changedSinceGo")}>
          <Card>
            <ChangeList changes={changes} />
          </Card>
        </Section>
      )}
      {links("warnings", Warning, "orange", openRequired(record))}
      <RemovedBlockers record={record} />
      <Stakes release={record.release} />
      {!lastComesFirst && last}
      {!isComplete(record) && (
        <DecisionForm
          record={record}
          onDecided={() => scroll.current?.scrollTo({ y: 0, animated: false })}
        />
      )}
      {links("neededBeforeClosing", Flag, "grey", neededBeforeClosing(record))}
      {!stopped && <MoveButtons look="plain" moves={[moves.backToPrep]} />}
      {earlier.length > 0 && (
        <Section title={t("decision.earlier")}>
          {earlier.map((decision) => (
            <DecisionCard key={decision.id} decision={decision} />
          ))}
        </Section>
      )}
    </PageScroll>
  );
};

export default DecisionSegment;
