/** Presses the button that opens the file chooser, and answers it with a file of `content`. */
export async function chooseFile(page, name, content, buttonName = 'Choose file') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function pickOption(page, pickerLabel, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${pickerLabel}`) }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
