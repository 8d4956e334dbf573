import type { Fetch } from '@trm/sync/api-client';

/** A `Fetch` on XMLHttpRequest, the only API that reports upload progress on both devices and browsers. */
export function createProgressFetch(onProgress: (fraction: number) => void): Fetch {
  return async (url, { method, headers, body, signal }) => {
    const request = new XMLHttpRequest();
    await new Promise((resolve, reject) => {
      request.open(method, url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
      request.onload = resolve;
      request.onerror = request.onabort = () => reject(new Error('XMLHttpRequest failed or was aborted'));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
    return new Response(request.responseText, { status: request.status });
  };
}
