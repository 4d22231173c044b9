import { buildApp } from './app';
import { exitWith, explained } from './errors';
import { openReportStore } from './reportStore';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings();
  const { host, port, dbFile } = settings;
  const store = openReportStore(dbFile);
  const app = await buildApp(store, settings);
  const url = await app.listen({ host, port }).catch((error: unknown) => {
    throw explained(`Cannot listen on HOST ${host} and PORT ${port}`, error);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(store.close).catch(exitWith));
  }
  console.log(`Taking reports at ${url}/feedback and storing them in ${dbFile}`);
}

serve().catch(exitWith);
