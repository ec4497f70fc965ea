/** The outcome of an operation whose failure is expected and handled by the caller. */
export type Result<Value, ErrorValue> = Success<Value> | Failure<ErrorValue>;

interface Success<Value> {
  ok: true;
  value: Value;
}

interface Failure<ErrorValue> {
  ok: false;
  error: ErrorValue;
}

export function createSuccess<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function createFailure<const ErrorValue>(error: ErrorValue): Failure<ErrorValue> {
  return { ok: false, error };
}
