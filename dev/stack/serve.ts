import { once } from "node:events";
import { createServer, type IncomingMessage, type OutgoingHttpHeaders } from "node:http";
import { buffer } from "node:stream/consumers";

export interface Running {
  stop(): Promise<void>;
}

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingMessage["headers"];
  body: Buffer;
}

export interface HttpReply {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: Buffer | string;
}

const OPEN_TO_ANY_PAGE = {
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "*",
  "access-control-allow-headers": "*",
};

export async function serve(
  host: string,
  port: number,
  answer: (request: HttpRequest) => HttpReply,
): Promise<Running> {
  async function replyTo(incoming: IncomingMessage): Promise<HttpReply> {
    const { method = "GET", url = "/", headers } = incoming;
    if (method === "OPTIONS") return { status: 204 };
    const body = await buffer(incoming);
    return answer({ method, url: new URL(`http://${host}${url}`), headers, body });
  }

  const server = createServer((incoming, response) => {
    replyTo(incoming)
      .catch((error: unknown): HttpReply => ({ status: 500, body: String(error) }))
      .then(({ status, headers, body = "" }) => {
        const length = { "content-length": Buffer.byteLength(body) };
        response.writeHead(status, { ...OPEN_TO_ANY_PAGE, ...length, ...headers }).end(body);
      });
  });
  await once(server.listen(port, host), "listening");

  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
