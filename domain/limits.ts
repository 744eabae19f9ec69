const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_CODE_LENGTH = 1000;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_PHONE_LENGTH = 30;
export const MAX_EMAIL_LENGTH = 254;
export const EARLIEST_SERVICE_YEAR = 1970;
/** High enough for a currency of which thousands make a dollar. */
export const MAX_COST_CENTS = 100_000_000_000;
export const MAX_STOCK_AMOUNT = 1_000_000;

export const FREE_TOOL_LIMIT = 25;
export const MAX_FREE_TOOLS_WITH_RETIRED = 2500;
export const MAX_PEOPLE = 10_000;
export const MAX_PROJECTS = 10_000;
export const MAX_CATEGORIES = 2500;
export const MAX_SEATS = 10_000;
export const MAX_RECEIPT_LENGTH = 100_000;
export const MAX_TOOLS_A_TRANSFER = 500;
/** A count's row in the feed lists every tool, and must fit in one Firestore document. */
export const MAX_TOOLS_A_COUNT = 4000;
export const MAX_RECORDS_A_CALL = 100;
export const MAX_TOOLS_A_CHANGE = 2000;
export const MAX_TOOLS_A_CALL = 200;
export const MAX_LABELS_A_PDF = MAX_TOOLS_A_CHANGE;

export const MAX_TOOL_PHOTOS = 5;
export const MAX_TRANSFER_PHOTOS = 3;
export const MAX_PHOTO_BYTES = 5 * MEGABYTE;
export const PHOTO_LONGEST_SIDE = 1600;
export const THUMBNAIL_LONGEST_SIDE = 480;
export const MAX_URLS_A_CALL = 200;
export const MAX_UPLOAD_BYTES_A_DAY = { free: GIGABYTE, pro: 50 * GIGABYTE };

export const MAX_IMPORT_ROWS = 2000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_ACTIVITY_EXPORT_ROWS = 50_000;
/** A PDF is laid out whole in the function's memory. */
export const MAX_REPORT_PDF_ROWS = 2000;
export const MAX_REPORT_PDF_PHOTOS = 500;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_TRIES = 5;
/** These two count the codes that one network asks for one mailbox. */
export const MAX_SIGN_IN_CODES_AN_HOUR = 5;
export const MAX_SIGN_IN_CODES_A_DAY = 15;
export const MAX_CODES_A_MAILBOX_A_DAY = 50;
export const MAX_CODES_A_NETWORK_A_DAY = 2000;
export const MAX_UNUSED_CODES_A_NETWORK_AN_HOUR = 40;
export const MAX_UNUSED_CODES_A_NETWORK_A_DAY = 120;
export const MAIL_DEADLINE_MS = 20_000;

export const INVITE_LIFETIME_DAYS = 14;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;
export const MAX_INVITES_A_DAY = 200;

/** How long an answered request stays on a device, and on its author's To do. */
export const ANSWERED_REQUEST_AGE_MS = 14 * 24 * 60 * 60_000;
