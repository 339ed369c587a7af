import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { loadLicenses } from "@/src/lib/licenses";
import { isolateLeftToRight } from "@/src/lib/text/direction";

export default function LicenseTextScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const { packages, texts } = loadLicenses();
  const licensedPackage = packages.find((candidate) => candidate.name === name);
  if (!licensedPackage) return <Redirect href="/licenses" />;
  return (
    <Screen title={isolateLeftToRight(name)}>
      <ScreenScrollView>
        <Card isPadded>
          <AppText selectable language="en" size="caption">
            {texts[licensedPackage.textIndex]}
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
