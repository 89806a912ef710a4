import type { FileDropPort } from '../../ports/libraryPorts';
import { toPickedFile } from '../device/browserFile';

export const fileDrop: FileDropPort = {
  subscribe({ onDragChange, onDrop }) {
    const subscription = new AbortController();
    // Every element under the pointer sends its own dragenter and dragleave.
    let enteredCount = 0;

    const setEnteredCount = (count: number): void => {
      enteredCount = Math.max(0, count);
      onDragChange(enteredCount > 0);
    };

    const listenForFiles = (
      type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
      handleFiles?: (files: FileList) => void,
    ): void =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // By default the browser would leave the app and display the file.
          event.preventDefault();
          handleFiles?.(event.dataTransfer.files);
        },
        { signal: subscription.signal },
      );

    listenForFiles('dragenter', () => setEnteredCount(enteredCount + 1));
    listenForFiles('dragleave', () => setEnteredCount(enteredCount - 1));
    listenForFiles('dragover');
    listenForFiles('drop', (files) => {
      setEnteredCount(0);
      onDrop(Array.from(files, toPickedFile));
    });
    return () => subscription.abort();
  },
};
