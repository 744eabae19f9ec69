import { type ReactElement, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { PhotoCamera } from "@/components/camera/photo-camera";
import { useKeepPhotos } from "@/components/drafts/use-draft";
import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import { needsApproval } from "@/domain/company/permissions";
import { type Holder, toHolder, whereabouts } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { transferOf } from "@/domain/records/hand-over";
import { holderAfterOwnRequests } from "@/domain/records/requests";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import type { Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { handOverWarnings } from "@/domain/tools/warnings";
import {
  useCompany,
  useCompanyView,
  useDirectory,
  useHolderName,
  useMe,
  useStandingFacts,
} from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";
import { useSession } from "@/hooks/use-session";

import { savedMessage } from "./saved-message";
import { useLocation } from "./use-location";
import { useReturnDestination } from "./use-recent-destinations";
import { useWorkplaceId } from "./use-workplace";

interface Route {
  from: Holder;
  to: Holder;
}

interface TakeOrReturnProps {
  tool: Tool;
  /** Called as the camera opens. */
  onOpen: () => void;
}

/** Take it, or Return on a tool that the user has. Either opens a camera whose shutter saves the transfer. */
export function TakeOrReturn({ tool, onOpen }: TakeOrReturnProps): ReactElement {
  const me = useMe();
  const from = useCompanyView(useShallow((view) => holderAfterOwnRequests(tool, view)));
  const returnTo = useReturnDestination();
  // Kept from the tap on, so that a tool which moves meanwhile can't turn Take it into Return.
  const [route, setRoute] = useState<Route | null>(null);
  const isMine = from.id === me.id;

  function open(): void {
    onOpen();
    setRoute({ from, to: isMine ? returnTo : { type: "member", id: me.id } });
  }

  return (
    <>
      <Button
        label={isMine ? t("Return") : t("Take it")}
        icon="photo-camera"
        variant="tinted"
        onPress={open}
      />
      {route && <HandOverCamera tool={tool} {...route} onClose={() => setRoute(null)} />}
    </>
  );
}

interface HandOverCameraProps extends Route {
  tool: Tool;
  onClose: () => void;
}

export function HandOverCamera({ tool, from, to, onClose }: HandOverCameraProps): ReactElement {
  const [formId] = useState(useSession().services.newId);
  const me = useMe();
  const isRequest = needsApproval(me, useCompany());
  const warnings = handOverWarnings([tool], useStandingFacts());
  const nameOf = useHolderName();
  const directory = useDirectory();
  const atId = useWorkplaceId(to);
  const place = useLocation();
  const keepPhotos = useKeepPhotos();
  const fieldWork = useFieldWork();
  const toast = useToast();

  async function save(uri: string): Promise<void> {
    const { keys: photoKeys, problem } = await keepPhotos([uri]);
    if (problem) throw new AppError(problem.code, problem.message);
    const handOver = { to, atId, photoKeys, toolPhotos: {}, comment: null };
    await fieldWork.saveRecords([transferOf(tool.id, handOver, { formId, place: place.read() })]);
    toast(savedMessage(1, isRequest));
  }

  const isTaking = to.id === me.id;
  const origin = isTaking && from.type !== "none" && t("from {{name}}", { name: nameOf(from) });
  const workplace = atId && whereabouts(toHolder("project", atId), directory);
  const approval = { label: t("An admin has to confirm it"), tone: "amber" } as const;

  return (
    <PhotoCamera
      visible
      title={
        to.type === "none"
          ? t("Return {{name}}", { name: tool.name })
          : `${tool.name} → ${nameOf(to)}`
      }
      subtitle={sideBySide(toolNumberOf(tool), origin, workplace)}
      warnings={isRequest ? [...warnings, approval] : warnings}
      prompt={
        isTaking
          ? t("Photograph its condition to take it")
          : t("Photograph its condition to return it")
      }
      onPhoto={save}
      onClose={onClose}
    />
  );
}
