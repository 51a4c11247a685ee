import { ensureTestBackend } from '../../dev/runtime/testBackend.js';

export default async function startTestBackend() {
  globalThis.testServices ??= [await ensureTestBackend()].filter(Boolean);
}
