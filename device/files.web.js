import { getDocumentAsync } from "expo-document-picker";

let latestUrl;

// In a browser, a file is offered by downloading it.
export const exportFile = async ({ name, mimeType }, fill) => {
  const parts = [];
  await fill((text) => parts.push(new Blob([text])));
  const blob = new Blob(parts, { type: mimeType });
  const offer = async () => {
    URL.revokeObjectURL(latestUrl);
    latestUrl = URL.createObjectURL(blob);
    Object.assign(document.createElement("a"), { href: latestUrl, download: name }).click();
    return true;
  };
  return { size: blob.size, offer };
};

export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
};
