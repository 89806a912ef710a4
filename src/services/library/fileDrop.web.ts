import type { FileDropPort } from '../../ports/libraryPorts';
import { toPickedFile } from '../device/browserFile';

export const fileDrop: FileDropPort = {
  subscribe({ onDragChange, onDrop }) {
    const subscription = new AbortController();

    const listenForFiles = (
      type: 'dragover' | 'dragleave' | 'drop',
      handleEvent: (event: DragEvent) => void,
    ): void =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // By default the browser would leave the app and display the file.
          event.preventDefault();
          handleEvent(event);
        },
        { signal: subscription.signal },
      );

    listenForFiles('dragover', () => onDragChange(true));
    listenForFiles('dragleave', (event) => onDragChange(event.relatedTarget !== null));
    listenForFiles('drop', (event) => {
      onDragChange(false);
      onDrop(Array.from(event.dataTransfer?.files ?? [], toPickedFile));
    });
    return () => subscription.abort();
  },
};
