// Native SQLite creates files as it needs them. The browser's takes them from a pool.
export async function completeFilePool(): Promise<void> {}
