import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { MascotAvatar } from "../../../components/MascotAvatar";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { HeaderIconButton } from "../../../components/screen/HeaderIconButton";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { Section } from "../../../components/Section";
import { UnsavedNotice } from "../../../components/UnsavedNotice";
import { recommendPractice } from "../../../core/statistics/recommendPractice";
import { listSetSummaries } from "../../../core/storage/setRepository";
import { findRecentPractice } from "../../../core/storage/statisticsRepository";
import { useStorage } from "../../../hooks/useStorage";
import { useIsNarrow } from "../../../hooks/useWindowLayout";
import type { ScreenProps } from "../../../navigation/types";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
import { FAB_CLEARANCE, NewSetFab } from "../components/NewSetFab";
import { RecommendationCard } from "../components/RecommendationCard";
import { SetCard } from "../components/SetCard";

const PAGE_SIZE = 20;

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const storage = useStorage();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const summaries = useMemo(
    () => listSetSummaries(storage.database, limit),
    [storage, limit],
  );
  const recentPractice = useMemo(
    () => findRecentPractice(storage.database),
    [storage],
  );

  function loadNextPage(): void {
    if (summaries.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  function openNewSet(): void {
    navigation.navigate("NewSet");
  }

  return (
    <AdultScreen
      title={t("appName")}
      leading={
        <View style={styles.logo}>
          <MascotAvatar size={44} />
        </View>
      }
      trailing={
        <>
          <ActionButton
            label={t("mistakes.title")}
            icon={isNarrow ? undefined : "chart-box-outline"}
            onPress={() => navigation.navigate("Mistakes")}
            style={styles.mistakesButton}
          />
          <HeaderIconButton
            icon="cog-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    >
      {summaries.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            title={t("home.emptyTitle")}
            message={t("home.emptyBody")}
            action={{
              label: t("newSet.title"),
              icon: "plus",
              onPress: openNewSet,
            }}
          />
        </ScreenScrollView>
      ) : (
        <>
          <FlatList
            data={summaries}
            contentContainerStyle={[layoutStyles.scrollContent, styles.list]}
            onEndReached={loadNextPage}
            onEndReachedThreshold={0.5}
            ListHeaderComponent={
              <View style={layoutStyles.stack}>
                <UnsavedNotice />
                {recentPractice && (
                  <RecommendationCard
                    recommendation={recommendPractice(recentPractice)}
                    onAccept={(options) =>
                      navigation.navigate("NewSet", options)
                    }
                  />
                )}
                <Section title={t("home.recentSets")} />
              </View>
            }
            renderItem={({ item }) => (
              <SetCard
                summary={item}
                hasPendingAttempt={storage.pendingAttempts.some(
                  ({ setId }) => setId === item.id,
                )}
                onPress={() =>
                  navigation.navigate("SetPreview", { setId: item.id })
                }
              />
            )}
          />
          <NewSetFab onPress={openNewSet} />
        </>
      )}
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  logo: { marginLeft: spacing.md, marginRight: spacing.xs },
  mistakesButton: { paddingHorizontal: spacing.xs },
  list: { paddingBottom: FAB_CLEARANCE },
});
