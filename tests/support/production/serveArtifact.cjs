// Serves the callables of the functions artifact in the working directory, as Cloud Run would.
const express = require('express');

const functions = require(process.cwd());

const server = express()
  .use(express.json())
  .all('/:name', (request, response) => functions[request.params.name](request, response))
  .listen(0, '127.0.0.1', () => process.send(server.address().port));
