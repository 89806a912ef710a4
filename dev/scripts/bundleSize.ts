import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const SCRIPT_DIRECTORY = '_expo/static/js/web';

export interface BundleSize {
  /** The scripts that index.html loads, and the SQLite and Argon2 workers that unlocking needs. */
  firstScreenGzipKb: number;
  onDemandGzipKb: number;
}

export function measureBundleSize(siteDirectory: string): BundleSize {
  const html = fs.readFileSync(path.join(siteDirectory, 'index.html'), 'utf8');
  const scriptDirectory = path.join(siteDirectory, SCRIPT_DIRECTORY);
  const scripts = fs.readdirSync(scriptDirectory).filter((file) => file.endsWith('.js'));
  const isFirstScreen = (file: string): boolean => html.includes(file) || /worker-/i.test(file);
  const sumGzipKb = (files: string[]): number => {
    const sizes = files.map(
      (file) => gzipSync(fs.readFileSync(path.join(scriptDirectory, file))).length,
    );
    return Math.ceil(sizes.reduce((sum, size) => sum + size, 0) / 1000);
  };
  return {
    firstScreenGzipKb: sumGzipKb(scripts.filter(isFirstScreen)),
    onDemandGzipKb: sumGzipKb(scripts.filter((file) => !isFirstScreen(file))),
  };
}
