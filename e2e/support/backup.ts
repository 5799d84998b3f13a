import { createHash } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

/** A backup's rows by table, with each photo's path replaced by a digest of its bytes. */
export function contentsOf({ bytes }) {
  const files = unzipSync(bytes);
  const transform = cell => (/^(?:photos|attachments)\//.test(cell) ? createHash('sha1').update(files[cell]).digest('hex') : cell);
  const tables = Object.keys(files).filter(name => name.endsWith('.csv'));
  return Object.fromEntries(tables.map(name => [name.replace('.csv', ''), Papa.parse(strFromU8(files[name]), { header: true, skipEmptyLines: true, transform }).data]));
}
