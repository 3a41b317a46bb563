import type {PhotoResult, PickedPhoto} from './types';

export type {PickedPhoto};

export function pickPhoto(): Promise<PhotoResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  input.hidden = true;
  // Safari drops the events of an input that isn't in the page.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve('cancelled');
      resolve({uri: URL.createObjectURL(file), name: file.name, type: file.type, file});
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export function photoFormData({file, name}: PickedPhoto): FormData {
  if (!file) throw new Error('The photo did not come from pickPhoto.');
  const form = new FormData();
  form.append('photo', file, name);
  return form;
}

/** A page can't open the browser's settings, and choosing a file needs no permission. */
export async function openSettings(): Promise<void> {}
