// expo-image-manipulator on pictures that are only a size, named like "file:///4000x3000.jpeg".

export const SaveFormat = { JPEG: 'jpeg' };

/** The native objects that have been made and not yet released. */
export const unreleased = new Set();

function nativeObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function load(source) {
  if (unreleased.has(source)) return source;
  const [, width, height] = /(\d+)x(\d+)/.exec(source) ?? [];
  if (!width) throw new Error('Could not load the image');
  return { width: Number(width), height: Number(height) };
}

function render(original, asked) {
  const ratio = original.width / original.height;
  const width = asked.width ?? (asked.height ? Math.round(asked.height * ratio) : original.width);
  const height = asked.height ?? Math.round(width / ratio);
  const saveAsync = async ({ format }) => ({ uri: `file:///saved/${width}x${height}.${format}` });
  return nativeObject({ width, height, saveAsync });
}

export const ImageManipulator = {
  manipulate(source) {
    const asked = {};
    return nativeObject({
      resize: (size) => Object.assign(asked, size),
      renderAsync: async () => render(load(source), asked),
    });
  },
};
