/** "https://host", another app's own "tracker://", or a host with no scheme before a path. */
const LINK_START = /^(https?:\/\/[^/?#]*|[a-z][\w+.-]*:\/\/|([\w-]+\.)+[a-z]{2,}(?=\/))/i;
const PARAMETER_NAME = /^[^=]*=/;
const PAGE_ENDING = /\.(html?|php|aspx?)$/i;

export function isLink(code: string): boolean {
  return code.includes("/") && LINK_START.test(code);
}

function decoded(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

/**
 * The parts of another tracker's link that may be a tool's code, likeliest first: the longest of
 * the path's end and the parameters, then the rest of the path, which tends to name the account.
 */
export function codesInLink(link: string): string[] {
  const parts = link
    .replace(LINK_START, "")
    .split(/[/?&#;]/)
    .filter(Boolean);
  const [last = "", ...earlier] = parts.filter((part) => !PARAMETER_NAME.test(part)).reverse();
  const values = parts
    .filter((part) => PARAMETER_NAME.test(part))
    .map((part) => part.replace(PARAMETER_NAME, ""));
  const likeliest = [last.replace(PAGE_ENDING, ""), ...values]
    .map(decoded)
    .sort((a, b) => b.length - a.length);
  return [...likeliest, ...earlier.map(decoded)].filter(Boolean);
}
