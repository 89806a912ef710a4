const POOL_DIRECTORY = 'expo-sqlite';
const POOL_FILE_COUNT = 6;

/**
 * expo-sqlite creates its pool of files one by one, and only if the pool is empty. A page that is
 * closed meanwhile leaves too few files for a database and its journal, on every later visit too.
 * The worker adopts the empty files that this adds, so it must run before the worker starts.
 */
export async function completeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const fileNames: string[] = [];
  for await (const name of directory.keys()) fileNames.push(name);
  if (fileNames.length === 0) return;

  for (let fileCount = fileNames.length; fileCount < POOL_FILE_COUNT; fileCount += 1) {
    await directory.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
