import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { EmptyState } from "@/src/lib/components/empty-state";
import { IconButton } from "@/src/lib/components/icon-button";
import {
  PreviewCard,
  PreviewSkeleton,
} from "@/src/lib/components/import/preview-card";
import { ProblemCard } from "@/src/lib/components/import/problem-card";
import { OfflineBanner } from "@/src/lib/components/notice";
import { PillField } from "@/src/lib/components/text-field";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";

/** Pastes into an empty field, fetches a new address, and clears one that has been requested. */
function AddressButton(): ReactElement {
  const { t } = useTranslation();
  const { editAddress, fetchPage, pasteText } = useStoreActions("importer");
  const isEmpty = useStoreState("importer", (state) => state.address === "");
  const status = useStoreState("importer", (state) => state.page.status);

  if (isEmpty) {
    return (
      <IconButton
        icon="paste"
        label={t("common.paste")}
        onPress={() => void pasteText()}
      />
    );
  }
  return status === "none" ? (
    <IconButton
      icon="forward"
      label={t("import.web.go")}
      onPress={() => {
        Keyboard.dismiss();
        void fetchPage();
      }}
    />
  ) : (
    <IconButton
      icon="close"
      color="textMuted"
      label={t("import.web.clear")}
      onPress={() => editAddress("")}
    />
  );
}

function AddressField(): ReactElement {
  const { t } = useTranslation();
  const { editAddress, fetchPage } = useStoreActions("importer");
  const address = useStoreState("importer", (state) => state.address);
  return (
    <PillField
      icon="link"
      label={t("import.web.address")}
      language={address === "" ? undefined : "en"}
      inputMode="url"
      returnKeyType="go"
      autoCapitalize="none"
      autoCorrect={false}
      value={address}
      onChangeText={editAddress}
      onSubmitEditing={() => void fetchPage()}
      action={<AddressButton />}
    />
  );
}

function PagePreview(): ReactElement {
  const { t } = useTranslation();
  const page = useStoreState("importer", (state) => state.page);
  switch (page.status) {
    case "none":
      return (
        <EmptyState
          message={t("import.web.empty")}
          detail={t("import.web.emptyDetail")}
        />
      );
    case "loading":
      return <PreviewSkeleton />;
    case "failed":
      return (
        <ProblemCard
          title={t("import.web.failed")}
          detail={t(`errors.${page.errorCode}`)}
        />
      );
    case "ready":
      return <PreviewCard title={page.title} text={page.text} />;
  }
}

export function WebOption(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner message={t("import.web.offline")} />
      <AddressField />
      <PagePreview />
    </>
  );
}
