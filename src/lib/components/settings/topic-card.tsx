import type { ReactElement } from "react";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";

interface TopicCardProps {
  title: string;
  body: string;
}

export function TopicCard({ title, body }: TopicCardProps): ReactElement {
  return (
    <Card isPadded>
      <AppText role="heading" weight="medium">
        {title}
      </AppText>
      <AppText color="textMuted">{body}</AppText>
    </Card>
  );
}
