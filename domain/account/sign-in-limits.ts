import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import {
  MAX_CODES_A_MAILBOX_A_DAY,
  MAX_CODES_A_NETWORK_A_DAY,
  MAX_SIGN_IN_CODES_A_DAY,
  MAX_SIGN_IN_CODES_AN_HOUR,
  MAX_UNUSED_CODES_A_NETWORK_A_DAY,
  MAX_UNUSED_CODES_A_NETWORK_AN_HOUR,
} from "@/domain/limits";

const GMAIL_DOMAINS = ["gmail.com", "googlemail.com"];

/** Where an address's mail lands: a "+tag" makes no difference, and nor do dots at Gmail. */
export function mailboxOf(email: string): string {
  const [name = "", domain = ""] = email.replace(/\+[^@]*/, "").split("@");
  if (GMAIL_DOMAINS.includes(domain)) return `${name.replaceAll(".", "")}@gmail.com`;
  return `${name}@${domain}`;
}

type Codes = readonly { at: number }[];

/** The codes that were asked for before a new request. */
export interface EarlierCodes {
  forMailbox: Codes;
  forMailboxFromNetwork: Codes;
  fromNetwork: Codes;
  /** A crew on one Wi-Fi uses its codes. Someone who floods other people's mail cannot. */
  unusedFromNetwork: Codes;
  /** The mailbox's owner has signed in from this network before. */
  isKnownNetwork: boolean;
}

export function requireCodeAllowed(earlier: EarlierCodes, now: number): void {
  const inLastHour = (codes: Codes): number =>
    codes.filter(({ at }) => now - at < millisecondsInHour).length;
  const inLastDay = (codes: Codes): number =>
    codes.filter(({ at }) => now - at < millisecondsInDay).length;

  if (inLastDay(earlier.forMailboxFromNetwork) >= MAX_SIGN_IN_CODES_A_DAY) {
    throw new AppError(
      "too-many",
      t("An address gets {{limit}} codes a day. Use the last one, or try again tomorrow.", {
        limit: MAX_SIGN_IN_CODES_A_DAY,
      }),
    );
  }
  if (inLastHour(earlier.forMailboxFromNetwork) >= MAX_SIGN_IN_CODES_AN_HOUR) {
    throw new AppError(
      "too-many",
      t("An address gets {{limit}} codes an hour. Use the last one, or try again later.", {
        limit: MAX_SIGN_IN_CODES_AN_HOUR,
      }),
    );
  }
  if (
    inLastHour(earlier.unusedFromNetwork) >= MAX_UNUSED_CODES_A_NETWORK_AN_HOUR ||
    inLastDay(earlier.unusedFromNetwork) >= MAX_UNUSED_CODES_A_NETWORK_A_DAY ||
    inLastDay(earlier.fromNetwork) >= MAX_CODES_A_NETWORK_A_DAY
  ) {
    throw new AppError(
      "too-many",
      t(
        "This network has asked for too many codes. Switch between Wi-Fi and mobile data, or try again later.",
      ),
    );
  }
  if (!earlier.isKnownNetwork && inLastDay(earlier.forMailbox) >= MAX_CODES_A_MAILBOX_A_DAY) {
    throw new AppError(
      "too-many",
      t(
        "This address has had too many codes today. Use a network that you have signed in from before, or try again tomorrow.",
      ),
    );
  }
}
