import { collection, type Firestore, getCountFromServer } from "firebase/firestore";
import pTimeout from "p-timeout";
import { z } from "zod";

import { AppError, problemSchema } from "@/domain/app-error";
import { t } from "@/domain/language/words";

import { noConnection } from "./connection-errors";

const PROBE_DEADLINE_MS = 3000;
const TOKEN_REJECTED = "401";

/** The SDK gives the HTTP status only at the end of its message. With no answer at all it is [0]. */
const ERROR_STATUS = /\[([45]\d\d)\]$/;

const refusalSchema = z.object({ details: problemSchema });
const deniedSchema = z.object({ code: z.literal("permission-denied") });

/** Nobody may count the users. The rules' denial proves a connection, signed in or not. */
async function canReachFirestore(firestore: Firestore): Promise<boolean> {
  try {
    const count = getCountFromServer(collection(firestore, "users"));
    await pTimeout(count, { milliseconds: PROBE_DEADLINE_MS });
    return true;
  } catch (error) {
    return deniedSchema.safeParse(error).success;
  }
}

/** Why a call failed: the server's own refusal, a fault of the server, or no signal. */
export async function explainFailedCall(error: Error, firestore: Firestore): Promise<AppError> {
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) {
    const { code, message, ...about } = refusal.data.details;
    return new AppError(code, message, about);
  }

  // A browser hides an error page that lacks CORS headers, so no status does not prove no signal.
  const status = ERROR_STATUS.exec(error.message)?.[1];
  if (!status && !(await canReachFirestore(firestore))) return noConnection();

  console.warn("A call to the server failed.", error);
  if (status === TOKEN_REJECTED) {
    return new AppError("signed-out", t("The server did not accept your sign-in. Sign in again."));
  }
  return new AppError("server-down", t("Toolhand's server is not answering. Try again shortly."));
}
