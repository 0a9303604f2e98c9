import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createHttpSmsSender } from "sentby-functions/services/smsSender.js";

const MESSAGE = { to: "+15035550142", body: "Your code is 123456." };

let server;

/** Starts a gateway that answers with `status`, and returns a sender and the received requests. */
async function startGateway(status) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  return { requests, smsSender: createHttpSmsSender({ url, token: "gateway-token" }) };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test("posts the message with the bearer token", async () => {
  const { smsSender, requests } = await startGateway(202);

  await smsSender.send(MESSAGE);

  expect(requests).toEqual([{ authorization: "Bearer gateway-token", body: MESSAGE }]);
});

test("rejects when the gateway responds with an error status", async () => {
  const { smsSender } = await startGateway(503);

  await expect(smsSender.send(MESSAGE)).rejects.toThrow("status=503");
});
