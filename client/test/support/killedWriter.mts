import { connect } from '../../storage/connection.ts';
import { openTestDatabase } from './database.ts';

// Dies inside a transaction. With so small a cache, part of the write has already reached the file.

const database = openTestDatabase(process.argv[2]);
await database.execAsync('PRAGMA cache_size = 10');
await connect(database).transaction(async () => {
  await database.execAsync('UPDATE scans SET query = hex(zeroblob(500000))');
  process.kill(process.pid, 'SIGKILL');
});
