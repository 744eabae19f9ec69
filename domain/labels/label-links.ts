/*
 * What the QR code on a printed label holds. Labels stay on tools for years, so these addresses
 * must never change. They are read at any host, in case the web admin moves.
 */

const TOOL_LINK = /^https?:\/\/[^/]+\/tools\/([\w-]+)$/i;
const BLANK_LABEL_LINK = /^https?:\/\/[^/]+\/tags\/(TH-\d+)$/i;
const LABEL_NUMBER = /^TH-\d{5,}$/i;

/** It holds the tool's id, so it outlives a new name or number. */
export function toolLinkOf(webUrl: string, toolId: string): string {
  return `${webUrl.replace(/\/$/, "")}/tools/${toolId}`;
}

export function toolIdInLink(text: string): string | null {
  return TOOL_LINK.exec(text)?.[1] ?? null;
}

/** Another tracker's link can have the same form, so this also asks for the web admin's host. */
export function isToolLink(webUrl: string, text: string): boolean {
  return toolIdInLink(text) !== null && text.startsWith(toolLinkOf(webUrl, ""));
}

/** What is printed on a blank label. It becomes the tag code of the tool that gets the label. */
export function labelNumberOf(serial: number): string {
  return `TH-${String(serial).padStart(5, "0")}`;
}

export function isLabelNumber(code: string): boolean {
  return LABEL_NUMBER.test(code);
}

export function blankLabelLinkOf(webUrl: string, labelNumber: string): string {
  return `${webUrl}/tags/${labelNumber}`;
}

export function labelNumberInLink(text: string): string | null {
  return BLANK_LABEL_LINK.exec(text)?.[1] ?? null;
}
