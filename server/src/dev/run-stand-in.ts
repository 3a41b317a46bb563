import {fileURLToPath} from 'node:url';
import {createStandIn} from './stand-in';

const webRoot =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../../../app/dist/web', import.meta.url));
const standIn = await createStandIn({webRoot});
console.log(`The stand-in is ready at ${await standIn.listen(Number(process.env.PORT ?? 4000))}`);
