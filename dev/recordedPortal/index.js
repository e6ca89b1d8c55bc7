import { serveRecordedPortal } from './serveRecordedPortal';

const [folder, port = 8390] = process.argv.slice(2);

if (folder) {
  serveRecordedPortal(folder, Number(port)).then(({ url }) =>
    console.log(`Serving ${folder} at ${url}`)
  );
} else {
  console.error('Usage: npm run portal -- FOLDER [PORT]');
  process.exitCode = 1;
}
