/** Thrown by a handler to answer with `status` and the body `{ code, message, ...fields }`. */
export class FakeApiError extends Error {
  constructor(status, code, fields = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...fields };
  }
}
