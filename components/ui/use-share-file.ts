import { useToast } from "@/components/ui/toast";
import type { FileFormat } from "@/device/device";
import { problemOf } from "@/domain/app-error";
import { dayOf } from "@/domain/language/dates";
import { type Action, useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

/** A subject can hold what users typed, such as the project "Unit 4/5". */
const UNFIT_FOR_A_FILE_NAME = /[\s/\\:*?"<>|#%]+/g;

/** Like "toolhand-inventory-2027-01-31.csv". */
function fileNameOf(format: FileFormat, subject: string): string {
  return `toolhand-${subject}-${dayOf(Date.now())}.${format}`.replace(UNFIT_FOR_A_FILE_NAME, "-");
}

/** Hands the user a CSV, given its text, or a PDF, given in base64. A failure shows as a toast. */
export function useShareFile(
  format: FileFormat,
  subject: string,
  makeContent: () => string | Promise<string>,
): Action<[]> {
  const { device } = useServices();
  const toast = useToast();

  return useAction(async () => {
    const name = fileNameOf(format, subject);
    try {
      await device.shareFile({ name, format, content: await makeContent() });
    } catch (error) {
      toast(problemOf(error).message, "error");
    }
  });
}
