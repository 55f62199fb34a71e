function toPickedFile(file) {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset = 0, length = file.size) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(toPickedFile(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const previewFilePicker = { pickFile };
