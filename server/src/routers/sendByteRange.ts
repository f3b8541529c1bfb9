import type { Request, Response } from 'express';

const UNSATISFIABLE_RANGE = -1;

/** Sends `content`, or the part that a Range header asks for. iOS plays nothing without this. */
export function sendByteRange(request: Request, response: Response, content: Buffer): void {
  const ranges = request.range(content.length, { combine: true });
  response.set('Accept-Ranges', 'bytes');
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${content.length}`).end();
    return;
  }

  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  if (!range) {
    response.send(content);
    return;
  }
  response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`)
    .send(content.subarray(range.start, range.end + 1));
}
