import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

export const HOST = "127.0.0.1";

export async function findFreePort() {
  const listener = createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}
