const { fork } = require('node:child_process');

/** The real server with the sample team. It needs a process of its own, away from React Native's mocks. */
module.exports = async function startSampleServer() {
  const child = fork(require.resolve('./sample-server.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.sampleServer = child;
  const started = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The sample server did not start.')));
  });
  process.env.SAMPLE_SERVER = JSON.stringify(started);
};
