const { concurrently } = require('concurrently');

const { PROJECT_ROOT } = require('./stack');

/** Runs the commands with prefixed output. When one exits, or on Ctrl-C, all of them stop. */
function runCommands(commands) {
  const { result } = concurrently(commands, {
    cwd: PROJECT_ROOT,
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    padPrefix: true,
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = { runCommands };
