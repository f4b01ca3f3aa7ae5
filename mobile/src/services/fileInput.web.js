/** Lets the person choose a file of the `accept`ed kinds. Gives null if they cancel. */
export const chooseFile = (accept) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // iOS Safari may never report to an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
};
