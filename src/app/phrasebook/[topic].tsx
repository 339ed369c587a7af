import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookScreen } from "@/src/lib/components/phrasebook/phrasebook-screen";
import { PHRASE_TOPICS } from "@/src/lib/lexicon/phrasebook";

export default function PhraseTopicScreen(): ReactElement {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  return (
    <PhrasebookScreen topic={PHRASE_TOPICS.find((name) => name === topic)} />
  );
}
