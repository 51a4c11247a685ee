import { StringDecoder } from 'node:string_decoder';

const READY_STATES = { opened: 1, headersReceived: 2, loading: 3, done: 4 };

/** The part of XMLHttpRequest that Firestore's WebChannel uses, over `fetch`. */
export class StreamingXMLHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  requestHeaders = {};
  responseHeaders = new Map();
  controller = new AbortController();

  get response() {
    return this.responseText;
  }

  open(method, url) {
    Object.assign(this, { method, url, readyState: READY_STATES.opened });
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  getResponseHeader(name) {
    return this.responseHeaders.get(name.toLowerCase()) ?? null;
  }

  getAllResponseHeaders() {
    return [...this.responseHeaders].map(([name, value]) => `${name}: ${value}`).join('\r\n');
  }

  abort() {
    this.controller.abort();
  }

  setReadyState(readyState) {
    this.readyState = readyState;
    if (!this.controller.signal.aborted) this.onreadystatechange?.();
  }

  async send(body) {
    try {
      const response = await fetch(this.url, {
        method: this.method,
        headers: this.requestHeaders,
        body: body || undefined,
        signal: this.controller.signal,
      });
      Object.assign(this, { status: response.status, responseHeaders: response.headers });
      this.setReadyState(READY_STATES.headersReceived);

      const decoder = new StringDecoder();
      for await (const chunk of response.body) {
        this.responseText += decoder.write(chunk);
        this.setReadyState(READY_STATES.loading);
      }
    } catch {
      // XMLHttpRequest reports a network failure as status 0.
      this.status = 0;
    }
    this.setReadyState(READY_STATES.done);
  }
}
