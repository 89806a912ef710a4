export default async function tearDownEmulators() {
  await globalThis.testBackend?.stop();
}
