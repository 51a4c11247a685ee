import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { LOOPBACK_HOST } from '../environment.js';

const MEDIA_PATH_PATTERN = /^\/(?:[\w-]+\/)+[\w-]+\.\w+$/;

async function startServer(app, port, bindHost) {
  const server = app.listen(port, bindHost);
  await once(server, 'listening');
  return {
    stop() {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
}

/** The file endpoint behind the fake MediaStore: PUT, DELETE, and GET with byte ranges. */
export function startMediaServer({ directory, baseUrl, port, bindHost }) {
  const app = express()
    .use(cors())
    .put(
      MEDIA_PATH_PATTERN,
      express.raw({ type: () => true, limit: '50mb' }),
      async (request, response) => {
        const filePath = path.join(directory, request.path);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, request.body);
        // A browser on this machine and a phone on the LAN get the same URL.
        response.status(201).type('text').send(new URL(request.path, baseUrl).href);
      },
    )
    .delete(MEDIA_PATH_PATTERN, async (request, response) => {
      await rm(path.join(directory, request.path), { force: true });
      response.sendStatus(204);
    })
    .use(express.static(directory));
  return startServer(app, port, bindHost);
}

/** Serves a built single-page app on loopback. */
export function startStaticServer(directory, port) {
  const app = express()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  return startServer(app, port, LOOPBACK_HOST);
}
