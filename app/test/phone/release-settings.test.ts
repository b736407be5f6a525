import {spawnSync} from 'node:child_process';
import path from 'node:path';

const compileEntry = API_URL =>
  spawnSync(
    process.execPath,
    ['--print', 'require("@babel/core").transformFileSync("index.js").code'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {NODE_ENV: 'production', API_URL},
      encoding: 'utf8',
    },
  );

test('a release build holds its https address', () => {
  expect(compileEntry('https://parts.example.com').stdout).toContain('"https://parts.example.com"');
});

test.each(['', 'http://parts.example.com', 'https://'])('a release build refuses "%s"', address => {
  const {status, stderr} = compileEntry(address);
  expect(status).toBe(1);
  expect(stderr).toContain(
    `needs an https API_URL in app/.env or the environment, not "${address}"`,
  );
});
