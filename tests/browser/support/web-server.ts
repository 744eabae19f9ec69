import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { serve } from "@/dev/stack/serve";
import { stack } from "@/tests/support/stack";

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".svg": "image/svg+xml",
  ".wasm": "application/wasm",
};

/** As in firebase.json: these files have a hash in their names. */
const NEVER_CHANGES = /^\/(_expo|assets)\//;

/** Serves an export as a static host would: any address that isn't a file gets the app's page. */
export function serveWebApp(folder: string) {
  return serve(stack.host, stack.port("app"), ({ url }) => {
    const asked = path.join(folder, path.normalize(decodeURIComponent(url.pathname)));
    const file = path.extname(asked) && existsSync(asked) ? asked : path.join(folder, "index.html");
    const type = CONTENT_TYPES[path.extname(file)] ?? "application/octet-stream";
    const caching = NEVER_CHANGES.test(url.pathname) ? "max-age=31536000, immutable" : "no-cache";
    const headers = { "content-type": type, "cache-control": caching };
    return { status: 200, headers, body: readFileSync(file) };
  });
}
