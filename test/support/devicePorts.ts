function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A clock that moves only through `advance`, which also fires the timers that fall due. */
export function createTestClock(start = new Date(2027, 0, 8, 9, 0)) {
  let nowMs = start.getTime();
  const timers = new Set();
  return {
    getNow: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      nowMs += durationMs;
      const dueTimers = [...timers].filter(({ dueMs }) => dueMs <= nowMs);
      for (const timer of dueTimers.sort((a, b) => a.dueMs - b.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}

export function createPickedFile(name, content, mimeType = 'application/octet-stream') {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, mimeType, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createTestDevicePorts(start?: Date) {
  const networkEvents = createEmitter();
  const lifecycleEvents = createEmitter();
  const queuedFiles = [];
  const sharedFiles = [];
  let isOnline = true;
  return {
    clock: createTestClock(start),
    network: {
      isOnline: () => isOnline,
      subscribe: networkEvents.subscribe,
      setOnline(value) {
        isOnline = value;
        networkEvents.emit(value);
      },
    },
    lifecycle: { subscribe: lifecycleEvents.subscribe, setForeground: lifecycleEvents.emit },
    filePicker: { queuedFiles, pickFiles: async () => queuedFiles.splice(0) },
    share: {
      sharedFiles,
      shareFile: async (file) => void sharedFiles.push(file),
      removeTemporaryFiles: async () => {},
    },
  };
}
