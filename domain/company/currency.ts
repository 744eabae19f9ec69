import { z } from "zod";

import { t } from "@/domain/language/words";

/** The ISO codes that a company can pick from. */
export const currencySchema = z.enum([
  "USD",
  "ARS",
  "AUD",
  "BOB",
  "BRL",
  "CAD",
  "CHF",
  "CLP",
  "COP",
  "CRC",
  "DOP",
  "EUR",
  "GBP",
  "GTQ",
  "HNL",
  "JPY",
  "MXN",
  "NIO",
  "NZD",
  "PEN",
  "PYG",
  "UYU",
  "VES",
  "ZAR",
]);
export type Currency = z.infer<typeof currencySchema>;

export const DEFAULT_CURRENCY: Currency = "USD";

// A phone's JavaScript engine has no `Intl.DisplayNames`.
export const CURRENCY_LABELS: Record<Currency, () => string> = {
  USD: () => t("US dollar"),
  ARS: () => t("Argentine peso"),
  AUD: () => t("Australian dollar"),
  BOB: () => t("Bolivian boliviano"),
  BRL: () => t("Brazilian real"),
  CAD: () => t("Canadian dollar"),
  CHF: () => t("Swiss franc"),
  CLP: () => t("Chilean peso"),
  COP: () => t("Colombian peso"),
  CRC: () => t("Costa Rican colón"),
  DOP: () => t("Dominican peso"),
  EUR: () => t("Euro"),
  GBP: () => t("British pound"),
  GTQ: () => t("Guatemalan quetzal"),
  HNL: () => t("Honduran lempira"),
  JPY: () => t("Japanese yen"),
  MXN: () => t("Mexican peso"),
  NIO: () => t("Nicaraguan córdoba"),
  NZD: () => t("New Zealand dollar"),
  PEN: () => t("Peruvian sol"),
  PYG: () => t("Paraguayan guaraní"),
  UYU: () => t("Uruguayan peso"),
  VES: () => t("Venezuelan bolívar"),
  ZAR: () => t("South African rand"),
};
