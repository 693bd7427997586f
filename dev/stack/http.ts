interface RequestOptions {
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends a JSON request, and rejects unless the status is 2xx. An empty body gives undefined. */
export async function requestJson<Result = void>(
  method: string,
  url: string,
  { body, headers }: RequestOptions = {},
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}
