import { exportWebApp } from "./web-export";
import { serveWebApp } from "./web-server";

export default async function serveTheApp() {
  const server = await serveWebApp(await exportWebApp("tests"));
  return server.stop;
}
