/* eslint-disable @typescript-eslint/no-explicit-any -- a caller names the reply's type if it matters */

export interface Reply<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the bytes. */
  body: Body;
}

function encode(body: unknown): { body?: RequestInit['body']; type?: string } {
  if (body === undefined) return {};
  if (body instanceof FormData || body instanceof Blob) return { body };
  if (body instanceof Uint8Array) return { body: new Uint8Array(body), type: 'application/pdf' };
  return { body: JSON.stringify(body), type: 'application/json' };
}

/** Calls the API over HTTP. Bytes go as a PDF, a Blob or FormData as it is, anything else as JSON. */
export class ApiCaller {
  readonly apiUrl: string;
  readonly token: string;

  constructor(apiUrl: string, token = '') {
    this.apiUrl = apiUrl;
    this.token = token;
  }

  /** Gives the reply, whatever its status. */
  async request<Body = any>(method: string, path: string, payload?: unknown): Promise<Reply<Body>> {
    const { body, type } = encode(payload);
    const response = await fetch(this.apiUrl + path, {
      method,
      body,
      headers: {
        ...(type && { 'Content-Type': type }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && headers.get('Content-Type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(bytes.toString()) : (bytes as Body) };
  }

  get<Body = any>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  post<Body = any>(path: string, payload?: unknown): Promise<Body> {
    return this.succeed('POST', path, payload);
  }

  put<Body = any>(path: string, payload?: unknown): Promise<Body> {
    return this.succeed('PUT', path, payload);
  }

  delete<Body = any>(path: string): Promise<Body> {
    return this.succeed('DELETE', path);
  }

  private async succeed<Body>(method: string, path: string, payload?: unknown): Promise<Body> {
    const { status, body } = await this.request<Body>(method, path, payload);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }
}
