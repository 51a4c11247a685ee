export default async function stopTestServices() {
  await Promise.all(globalThis.testServices.map((service) => service.stop()));
}
