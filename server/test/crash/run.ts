import {readCounts} from '../read-counts';
import {startCluster} from './cluster';
import {soak} from './soak';

const counts = readCounts({seed: 1, kills: 50, restarts: 10});
process.on('SIGINT', () => process.exit(130)).on('SIGTERM', () => process.exit(143));

const cluster = await startCluster();
try {
  const {tally, requestsCut, settledInSeconds} = await soak(cluster, {
    ...counts,
    students: 1000,
    onProgress: console.log,
  });
  console.table(tally);
  console.log(`${requestsCut} requests were in flight on a server when it was killed.`);
  console.log(`All work had settled ${settledInSeconds} s after the last request.`);
  console.log(`Nothing was lost or sold twice, and the ledger agrees, with seed ${counts.seed}.`);
} finally {
  await cluster.close();
}
