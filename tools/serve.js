// Serves the web build on loopback. The browser keeps the tasks per address, so the port stays fixed.
const { createServer } = require('node:http');
const { argv, env } = require('node:process');
const sirv = require('sirv');

const port = Number(env.PORT ?? 4173);
const url = `http://127.0.0.1:${port}`;

createServer(sirv('dist', { dev: true }))
  .on('error', ({ message }) => {
    console.error(`${message}\nSet PORT to use another port.`);
    process.exitCode = 1;
  })
  .listen(port, '127.0.0.1', async () => {
    console.log(`Sprigline is at ${url}`);
    if (!argv.includes('--open')) return;
    const { default: open } = await import('open');
    await open(url).catch(() => console.log('Open that address in a browser.'));
  });
