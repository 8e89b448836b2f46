import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Blocker, Calendar, ListChecks } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { openRequired, unmetBlockers } from "../../rules/gate";
import { isComplete } from "../../rules/stages";
import { formatTime } from "../../util/time";
import { referenceOf } from "../../util/wording";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import IconLine from "../UI/IconLine";
import StatusBadges from "./StatusBadges";

// A release in a list. It opens Release Detail.
const ReleaseCard = ({ record, children }) => {
  const { t } = useTranslation();
  const { release } = record;
  const blocking = unmetBlockers(record).length;
  const required = openRequired(record).length;
  return (
    <Card onPress={() => router.push(`/release/${release.id}`)}>
      <View>
        <AppText variant="caption" muted>
          {referenceOf(release)}
        </AppText>
        <AppText variant="title">{release.title}</AppText>
      </View>
      <StatusBadges record={record} />
      <IconLine icon={Calendar} text={formatTime(t, release.scheduledAt)} />
      {!isComplete(record) && (
        <View style={[layout.wrap, styles.counts]}>
          <IconLine
            icon={Blocker}
            tone={blocking > 0 && "red"}
            text={t("card.blocking", { count: blocking })}
          />
          <IconLine
            icon={ListChecks}
            tone={required > 0 && "orange"}
            text={t("card.required", { count: required })}
          />
        </View>
      )}
      {children}
    </Card>
  );
};

export default memo(ReleaseCard);

const styles = StyleSheet.create({ counts: { columnGap: space.lg } });
