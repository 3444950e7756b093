/** expo-file-system, in memory. */
export function createFileSystem() {
  const contents = new Map();
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const inside = (folder) => [...contents.keys()].filter((uri) => uri.startsWith(folder.uri));

  class Directory {
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    get exists() {
      return inside(this).length > 0;
    }
    delete() {
      inside(this).forEach((uri) => contents.delete(uri));
    }
  }

  class File {
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    get exists() {
      return contents.has(this.uri);
    }
    create({ overwrite = false } = {}) {
      if (contents.has(this.uri) && !overwrite) throw new Error('The file already exists');
      contents.set(this.uri, []);
    }
    open() {
      return { writeBytes: (bytes) => contents.get(this.uri).push(Buffer.from(bytes)), close() {} };
    }
    delete() {
      contents.delete(this.uri);
    }
  }

  return {
    read: (uri) => Buffer.concat(contents.get(uri)),
    load: () => ({ Directory, File, Paths: { cache: 'file:///cache', availableDiskSpace: 1e9 } }),
  };
}
