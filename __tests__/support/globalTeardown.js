export default async function tearDownServer() {
  await globalThis.stopTestServer();
}
