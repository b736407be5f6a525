// The server of one browser journey, forked with the app's folder and perhaps `demo`.
// It sends its addresses, moves its clock to each moment that it is sent, and ends on disconnect.
import {seedDemoCompany} from '../demo/seed.ts';
import {startScratchServer} from './scratch-server.ts';

const [appFolder, data] = process.argv.slice(2);
const {server, clock, url, databaseUrl, stop} = await startScratchServer({appFolder});
if (data === 'demo') await seedDemoCompany(server, clock);

process.on('message', ({moveTo}: {moveTo?: string}) => {
  clock.moveTo(moveTo);
  process.send?.('moved');
});
process.once('disconnect', () => stop().finally(() => process.exit()));
process.send?.({url, databaseUrl});
