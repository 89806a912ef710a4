import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const SCRIPT_DIRECTORY = '_expo/static/js/web';

export interface BundleSize {
  /** The scripts that index.html loads, and the SQLite worker. */
  firstScreenGzipKb: number;
  onDemandGzipKb: number;
  /** The part of `onDemandGzipKb` that loads when a PIN is submitted. */
  argon2WorkerGzipKb: number;
}

export function measureBundleSize(siteDirectory: string): BundleSize {
  const html = fs.readFileSync(path.join(siteDirectory, 'index.html'), 'utf8');
  const scriptDirectory = path.join(siteDirectory, SCRIPT_DIRECTORY);
  const scripts = fs.readdirSync(scriptDirectory).filter((file) => file.endsWith('.js'));
  const isFirstScreen = (file: string): boolean =>
    html.includes(file) || file.startsWith('worker-');
  const sumGzipKb = (files: string[]): number => {
    const sizes = files.map(
      (file) => gzipSync(fs.readFileSync(path.join(scriptDirectory, file))).length,
    );
    return Math.ceil(sizes.reduce((sum, size) => sum + size, 0) / 1000);
  };
  return {
    firstScreenGzipKb: sumGzipKb(scripts.filter(isFirstScreen)),
    onDemandGzipKb: sumGzipKb(scripts.filter((file) => !isFirstScreen(file))),
    argon2WorkerGzipKb: sumGzipKb(scripts.filter((file) => file.startsWith('argon2Worker-'))),
  };
}
