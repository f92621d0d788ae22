/** Opens the browser's file picker. Cancelling gives no files. */
export function chooseFiles(accept: string, limit: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  // Safari reports the choice only to an input that is on the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? []).slice(0, limit));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
