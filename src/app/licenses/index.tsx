import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Screen } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { ActionRow } from "@/src/lib/components/settings/setting-rows";
import { TopicCard } from "@/src/lib/components/settings/topic-card";
import { loadLicenses } from "@/src/lib/licenses";
import { isolateLeftToRight } from "@/src/lib/text/direction";
import { SPACING } from "@/src/lib/theme";

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("licenses.title")}>
      <FlatList
        data={loadLicenses().packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <View style={styles.credits}>
            <SectionHeading title={t("licenses.dataHeading")} />
            {t("licenses.credits", { returnObjects: true }).map((credit) => (
              <TopicCard key={credit.title} {...credit} />
            ))}
            <SectionHeading title={t("licenses.softwareHeading")} />
          </View>
        }
        renderItem={({ item: { name, license } }) => (
          <Card>
            <ActionRow
              hasDisclosure
              icon="file"
              label={isolateLeftToRight(name)}
              description={license}
              onPress={() =>
                router.push({ pathname: "/licenses/[name]", params: { name } })
              }
            />
          </Card>
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, padding: SPACING.md, paddingTop: 0 },
  credits: { gap: SPACING.sm },
});
