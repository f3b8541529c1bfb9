import { randomUUID } from 'node:crypto';

import { buildReportBody } from './sampleRequests.js';

export function sendReport(api, user, body = buildReportBody('small', randomUUID())) {
  return api.post('/interview/report').auth(user.token, { type: 'bearer' }).send(body);
}

export function sendSample(api, user, sample, recordId) {
  const body = sample.buildBody('small', recordId);
  return api
    .post(sample.path)
    .auth(user.token, { type: 'bearer' })
    .type(Buffer.isBuffer(body) ? 'audio/wav' : 'json')
    .send(body);
}
