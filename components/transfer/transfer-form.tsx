import { type ReactElement, useRef } from "react";
import { useController, useFormState } from "react-hook-form";
import { type ScrollView, View } from "react-native";

import { BackByField } from "@/components/due/back-by-field";
import { PhotoField } from "@/components/photos/photo-field";
import { WarningBanners } from "@/components/problems/hand-over-warnings";
import { MissingFromLoad } from "@/components/problems/missing-from-load";
import { PortionsCard } from "@/components/stock/portions-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { needsApproval } from "@/domain/company/permissions";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import type { UnreadableItem } from "@/domain/queue/queue-item";
import { alreadyThereNoteOf, MAX_GROUP_PHOTOS, whyLeftOut } from "@/domain/records/hand-over";
import { withoutEmptyPortions } from "@/domain/stock/portions";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { DestinationField } from "./destination-field";
import { LeftOutBanner } from "./left-out-banner";
import { OneToolCard } from "./one-tool-card";
import { savedMessage } from "./saved-message";
import { SeveralToolsCard } from "./several-tools-card";
import { StampNote } from "./stamp-note";
import { type RefusedTransfer, useTransferForm } from "./use-transfer-form";
import { WorkplaceField } from "./workplace-field";

/** On a screen shorter than this, the camera tile starts out of sight. */
const SHORT_SCREEN = 760;

interface TransferFormProps {
  tools: readonly Tool[];
  /** The holder whose list the tools were picked from. */
  fromId: string | undefined;
  refused: RefusedTransfer | null;
  /** The damaged transfer that this one replaces. */
  unreadable: UnreadableItem | undefined;
  onDone: () => void;
}

function saveLabel(count: number, isRequest: boolean): string {
  if (count <= 1) return isRequest ? t("Request transfer") : t("Save transfer");
  return isRequest
    ? t("Request {{count}} transfers", { count, defaultValue_one: "Request {{count}} transfer" })
    : t("Save {{count}} transfers", { count, defaultValue_one: "Save {{count}} transfer" });
}

export function TransferForm({
  tools: picked,
  fromId,
  refused,
  unreadable,
  onDone,
}: TransferFormProps): ReactElement {
  const { form, draft, place, tools, to, atId, lineup, portions, changePortion, save, isSaving } =
    useTransferForm(picked, refused, unreadable, fromId);
  const { isDirty, errors } = useFormState({ control: form.control });
  const isRequest = useCompanyView(({ me, company }) => needsApproval(me, company));
  const guard = useDiscardGuard(isDirty || draft.isAddingPhoto);
  const toast = useToast();
  const { height } = useLayout();
  const scroll = useRef<ScrollView>(null);
  const photosTop = useRef(0);
  const { ref: destinationRef } = useController({ control: form.control, name: "to" }).field;

  const onlyTool = tools.length === 1 ? tools[0] : undefined;
  const countedItems = lineup.going.filter(({ id }) => id in portions);
  const leftOut = lineup.retired.length;
  const alreadyThereNote = to && alreadyThereNoteOf(lineup, to);

  function finish(count: number): void {
    toast(savedMessage(count, isRequest));
    guard.leave(onDone);
  }

  function chooseDestination(next: Holder): void {
    form.setValue("to", next, { shouldDirty: true, shouldValidate: true });
    if (height < SHORT_SCREEN) scroll.current?.scrollTo({ y: photosTop.current - height / 2 });
  }

  function submit(): void {
    void form.handleSubmit((handOver) => save.run(handOver, finish))();
  }

  return (
    <Screen
      title={refused ? t("Correct transfer") : t("Transfer")}
      leading="close"
      scrollRef={scroll}
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button
            label={saveLabel(withoutEmptyPortions(lineup.going, portions).length, isRequest)}
            loading={isSaving}
            disabled={draft.isAddingPhoto}
            onPress={submit}
          />
        </>
      }
    >
      {onlyTool && countedItems.length === 0 && <OneToolCard tool={onlyTool} />}
      {!onlyTool && <SeveralToolsCard tools={lineup.going} form={form} draft={draft} />}
      {countedItems.length > 0 && (
        <PortionsCard tools={countedItems} portions={portions} onChange={changePortion} />
      )}
      <WarningBanners tools={lineup.going} />
      <MissingFromLoad tools={lineup.missing} />
      {isRequest && (
        <Banner
          tone="amber"
          icon="hourglass-top"
          text={t("The holder changes once an admin confirms your request.")}
        />
      )}
      <DestinationField
        ref={destinationRef}
        tools={tools}
        value={to}
        error={errors.to?.message}
        onChange={chooseDestination}
      />
      {alreadyThereNote && <Banner tone="blue" icon="info-outline" text={alreadyThereNote} />}
      {leftOut > 0 && <LeftOutBanner count={leftOut} why={whyLeftOut(lineup)} />}
      <View onLayout={({ nativeEvent }) => (photosTop.current = nativeEvent.layout.y)}>
        <PhotoField
          control={form.control}
          name="photoKeys"
          draft={draft}
          label={onlyTool ? t("Condition photos") : t("Group photos")}
          max={onlyTool ? MAX_TRANSFER_PHOTOS : MAX_GROUP_PHOTOS}
        />
      </View>
      <WorkplaceField
        to={to}
        tools={tools}
        value={atId}
        onChange={(id) => form.setValue("atId", id, { shouldDirty: true })}
      />
      <BackByField control={form.control} tools={lineup.going} to={to} />
      <FormTextField
        control={form.control}
        name="comment"
        label={t("Comment (optional)")}
        placeholder={t("Damage, missing parts, anything to know")}
        multiline
      />
      <StampNote place={place} isCorrection={refused !== null} />
      <DiscardGuard
        guard={guard}
        title={refused ? t("Discard your changes?") : t("Discard this transfer?")}
        onDiscard={draft.drop}
      />
    </Screen>
  );
}
