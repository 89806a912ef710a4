const POOL_DIRECTORY = 'expo-sqlite';
/** A file that holds no database consists of its header at most. */
const HEADER_BYTES = 4096;
/** One for a journal, and one for each teacher who can be added before the next page load. */
const SPARE_FILE_COUNT = 5;

/**
 * expo-sqlite creates a pool of six files, and only if the pool is empty. That is too few for a
 * sixth teacher, and a page that is closed meanwhile leaves too few even for the first.
 * The worker adopts the empty files that this adds, so it must run before the worker starts.
 */
export async function completeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const fileSizes: number[] = [];
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemFileHandle) fileSizes.push((await handle.getFile()).size);
  }
  if (fileSizes.length === 0) return;

  const spareCount = fileSizes.filter((size) => size <= HEADER_BYTES).length;
  for (let fileCount = spareCount; fileCount < SPARE_FILE_COUNT; fileCount += 1) {
    await directory.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
