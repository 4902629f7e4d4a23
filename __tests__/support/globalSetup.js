import { startTestServer } from '../../dev/testing/testServer';

export default async function setUpServer() {
  globalThis.stopTestServer = await startTestServer();
}
