import { createFunctions } from '@mapire/functions/src/createFunctions.js';
import * as definitions from '@mapire/functions/src/definitions.js';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createFakeProviders } from '../fakes/providers.js';

initializeApp();

const providers = createFakeProviders({
  db: getFirestore(),
  // The variable is absent while the CLI loads this module only to list its exports.
  environment: JSON.parse(process.env.MAPIRE_ENVIRONMENT ?? '{"ports":{}}'),
  onOtp: (contact, code) => console.log(`[dev] Code for ${contact}: ${code}`),
});

const entries = Object.entries(createFunctions(providers));
const jobEntries = entries.filter(([name]) => definitions[name].schedule);
const callableEntries = entries.filter(([name]) => !definitions[name].schedule);

// Reads the in-memory fakes and fires the scheduled jobs, which the emulator never does.
const control = express()
  .get('/otps/:contact', ({ params }, response) =>
    response.json(providers.smsOtpSender.getLatestCode(params.contact)),
  )
  .get('/pushes/:userId', ({ params }, response) =>
    response.json(providers.pushGateway.listMessages(params.userId)),
  )
  .get('/pushTokens/:userId', ({ params }, response) =>
    response.json(providers.pushGateway.listTokens(params.userId)),
  )
  .post('/jobs', async ({ query }, response) => {
    const selectedEntries = jobEntries.filter(([name]) => !query.name || name === query.name);
    for (const [, job] of selectedEntries) await job.run();
    response.json(selectedEntries.map(([name]) => name));
  });

// Under --inspect-functions, the CLI sends the function's name over IPC and the request over HTTP.
// On a reused connection the request can be read first, and then runs the previous function.
function disableKeepAlive(httpFunction) {
  const handleRequest = (request, response) =>
    httpFunction(request, response.set('Connection', 'close'));
  return Object.assign(handleRequest, httpFunction);
}

export const functions = Object.fromEntries(
  [...callableEntries, ['devControl', onRequest({ cors: true }, control)]].map(
    ([name, httpFunction]) => [name, disableKeepAlive(httpFunction)],
  ),
);
