import { addSeconds } from "date-fns/addSeconds";
import { isPast } from "date-fns/isPast";
import { parseISO } from "date-fns/parseISO";

import { serve, type HttpReply, type HttpRequest, type Running } from "./serve";

const MAX_KEYS_IN_A_PAGE = 1000;

type Objects = Map<string, { body: Buffer; type: string }>;

/**
 * The part of path-style S3 that the app uses, for one bucket held in memory.
 * It does not check signatures: `npm run test:s3` tests those against a real server.
 */
export function startBucket(host: string, port: number): Promise<Running> {
  const objects: Objects = new Map();
  return serve(host, port, (request) => {
    if (hasExpired(request.url.searchParams)) return refusal(403, "AccessDenied");
    const key = decodeURIComponent(request.url.pathname.split("/").slice(2).join("/"));
    return key ? answerForObject(objects, key, request) : answerForBucket(objects, request);
  });
}

function hasExpired(query: URLSearchParams): boolean {
  const signedAt = query.get("X-Amz-Date");
  if (signedAt === null) return false;
  return isPast(addSeconds(parseISO(signedAt), Number(query.get("X-Amz-Expires"))));
}

function answerForObject(objects: Objects, key: string, request: HttpRequest): HttpReply {
  const { method, headers, body } = request;
  const stored = objects.get(key);
  switch (method) {
    case "PUT":
      if (stored && headers["if-none-match"] === "*") return refusal(412, "PreconditionFailed");
      objects.set(key, { body, type: headers["content-type"] ?? "application/octet-stream" });
      return { status: 200 };
    case "GET":
    case "HEAD":
      if (!stored) return refusal(404, "NoSuchKey");
      return { status: 200, headers: { "content-type": stored.type }, body: stored.body };
    case "DELETE":
      objects.delete(key);
      return { status: 204 };
    default:
      return refusal(501, "NotImplemented");
  }
}

function answerForBucket(objects: Objects, { method, url }: HttpRequest): HttpReply {
  if (method === "GET") return listObjects(objects, url.searchParams);
  return refusal(501, "NotImplemented");
}

function listObjects(objects: Objects, query: URLSearchParams): HttpReply {
  const prefix = query.get("prefix") ?? "";
  const after = query.get("continuation-token") ?? "";
  const keys = [...objects.keys()].filter((key) => key.startsWith(prefix) && key > after).sort();
  const page = keys.slice(0, Number(query.get("max-keys") ?? MAX_KEYS_IN_A_PAGE));
  const hasMore = page.length < keys.length;

  const listing = element(
    "ListBucketResult",
    element("IsTruncated", String(hasMore)),
    hasMore ? element("NextContinuationToken", ...page.slice(-1)) : "",
    ...page.map((key) => element("Contents", element("Key", key))),
  );
  return { status: 200, body: listing };
}

function refusal(status: number, code: string): HttpReply {
  return { status, body: element("Error", element("Code", code)) };
}

// Photo keys are made of ids, which hold nothing that XML would need escaped.
function element(name: string, ...content: string[]): string {
  return `<${name}>${content.join("")}</${name}>`;
}
