const { fork } = require('node:child_process');
const process = require('node:process');

/** Starts the one backend that all screen tests share. Each test creates accounts of its own. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`Test server exited with code ${code}`)));
  });
};
