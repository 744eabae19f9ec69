import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { LONG_CALL } from "@/domain/operations/company";
import type { Category } from "@/domain/tools/category";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

interface DeleteCategorySheetProps {
  visible: boolean;
  category: Pick<Category, "id" | "name">;
  toolCount: number;
  onClose: () => void;
}

export function DeleteCategorySheet({
  visible,
  category,
  toolCount,
  onClose,
}: DeleteCategorySheetProps): ReactElement {
  const call = useCall();
  const toast = useToast();
  const remove = useAction(async () => {
    await call("deleteCategory", { categoryId: category.id }, LONG_CALL);
    onClose();
    toast(t("Category deleted"));
  });

  return (
    <ConfirmSheet
      visible={visible}
      title={t("Delete {{name}}?", { name: category.name })}
      message={
        toolCount === 0
          ? t("No tools are in it.")
          : t("Its {{count}} tools will stay in the inventory, with no category.", {
              count: toolCount,
              defaultValue_one: "Its {{count}} tool will stay in the inventory, with no category.",
            })
      }
      confirmLabel={t("Delete category")}
      destructive
      loading={remove.isRunning}
      error={remove.problem?.message}
      onConfirm={() => void remove.run()}
      onClose={onClose}
      onClosed={remove.clearProblem}
    />
  );
}
