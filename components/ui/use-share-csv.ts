import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { dayOf } from "@/domain/language/dates";
import { type Action, useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

/** Hands the user a CSV named like "toolhand-inventory-2027-01-31.csv". A failure shows as a toast. */
export function useShareCsv(subject: string, makeText: () => string | Promise<string>): Action<[]> {
  const { device } = useServices();
  const toast = useToast();

  return useAction(async () => {
    const name = `toolhand-${subject}-${dayOf(Date.now())}.csv`.replaceAll(" ", "-");
    try {
      await device.shareCsv({ name, text: await makeText() });
    } catch (error) {
      toast(problemOf(error).message, "error");
    }
  });
}
