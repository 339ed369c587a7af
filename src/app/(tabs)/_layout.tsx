import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/src/lib/components/tab-bar";
import { useMissedShare } from "@/src/lib/hooks/use-incoming-share";

export default function TabsLayout(): ReactElement {
  useMissedShare();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
