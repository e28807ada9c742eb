const { once } = require('node:events');

module.exports = async function stopSampleServer() {
  globalThis.sampleServer.disconnect();
  await once(globalThis.sampleServer, 'exit');
};
