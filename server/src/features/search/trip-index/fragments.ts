import {replyWriter, toFragment} from '../../../platform/http/json-writer';
import {Lists} from './lists';

/** Numbered pieces of JSON, ready to be copied into replies. */
export class Fragments extends Lists {
  set(no: number, json: string): void {
    this.replace(no, new Int32Array(toFragment(json).buffer));
  }

  write(no: number): void {
    // Its start would be that of another's JSON.
    if (this.length(no) === 0) throw new Error(`Fragment ${no} is not set`);
    replyWriter.put(this.bytes, 4 * this.start(no));
  }
}
